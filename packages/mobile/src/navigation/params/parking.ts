export type ParkingTabParams = { sessionId?: string } | undefined;

export type ParkingStackParams = {
  ParkAnotherVehicle: undefined;
  ParkingHistory: undefined;
};
