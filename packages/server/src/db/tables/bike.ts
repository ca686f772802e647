export interface BikeTables {}
