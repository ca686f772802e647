export type ParkingTabParams = { sessionId?: string } | undefined;

export type ParkingStackParams = Record<never, never>;
