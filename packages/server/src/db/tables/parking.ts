export interface ParkingTables {}
