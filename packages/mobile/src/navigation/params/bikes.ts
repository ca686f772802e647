export type BikesTabParams = { stationId?: string } | undefined;

export type BikesStackParams = {
  RideSummary: { rideId: string };
};
