export interface TransitTables {}
