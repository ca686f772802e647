export interface BikeOperator {}
