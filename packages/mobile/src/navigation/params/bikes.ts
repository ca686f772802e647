export type BikesTabParams = { stationId?: string } | undefined;

export type BikesStackParams = {
  BikeScanner: { stationId: string };
  RideHistory: undefined;
  RideSummary: { rideId: string };
};
