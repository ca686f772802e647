// A simulated leg as the TOMP-API's `leg` and `booking` objects.
import type { Fleet } from './fleet.js';
import type { Leg } from './simulator.js';

const ASSET_TYPE = { id: 'city-bike', assetClass: 'BICYCLE' };

const BOOKING_STATE_BY_LEG_STATE: Record<Leg['state'], string> = {
  NOT_STARTED: 'CONFIRMED',
  PREPARING: 'CONFIRMED',
  IN_USE: 'STARTED',
  FINISHED: 'FINISHED',
  CANCELLED: 'CANCELLED',
};

function describeStation(fleet: Fleet, stationId: string) {
  const { name, lat, lon } = fleet.getStation(stationId);
  return { stationId, name, coordinates: { lat, lng: lon } };
}

export function getBookingState(leg: Leg): string {
  const isPending = leg.state === 'NOT_STARTED' && !leg.isCommitted;
  return isPending ? 'PENDING' : BOOKING_STATE_BY_LEG_STATE[leg.state];
}

export function describeLeg(fleet: Fleet, leg: Leg) {
  return {
    id: leg.id,
    state: leg.state,
    from: describeStation(fleet, leg.startStationId),
    to: leg.endStationId && describeStation(fleet, leg.endStationId),
    actualDepartureTime: leg.startedAt,
    actualArrivalTime: leg.endedAt,
    assetType: ASSET_TYPE,
    asset: { id: leg.bike.bikeId },
  };
}

export function describeBooking(fleet: Fleet, leg: Leg) {
  return {
    id: leg.id,
    state: getBookingState(leg),
    legs: [describeLeg(fleet, leg)],
  };
}

/** A restart empties the simulator. This answer closes the rides that were open. */
export function describeUnknownLeg(id: string) {
  return {
    id,
    state: 'CANCELLED',
    from: { coordinates: { lat: 0, lng: 0 } },
    assetType: ASSET_TYPE,
  };
}
