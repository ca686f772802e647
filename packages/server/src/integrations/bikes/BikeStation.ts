export interface BikeStation {
  stationId: string;
  name: string;
  lat: number;
  lon: number;
  capacity: number;
  bikesAvailable: number;
  docksAvailable: number;
  isRenting: boolean;
  isReturning: boolean;
  /** Null when the feed has no status for the station. */
  lastReported: Date | null;
}
