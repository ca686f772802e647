import type { Coordinates } from '../geometry/distance.js';
import { calculateLengthMetres, slicePolyline } from '../geometry/polyline.js';
import { getOrCompute } from '../getOrCompute.js';
import type { Ride } from '../raptor/TransitQuery.js';
import { NO_INDEX } from '../timetable/Timetable.js';
import { describeCourse } from './describeCourse.js';
import type { BusLeg } from './Journey.js';
import { convertToDate, type JourneySearch } from './JourneySearch.js';
import { matchStopsToShape } from './matchShape.js';
import type { RoutingCity } from './RoutingCity.js';
import { listRunCalls, type RunCall } from './runCalls.js';

/** A shape that passes further from a stop does not describe that part of the trip. */
const MAX_SHAPE_GAP_METRES = 200;

/** Follows the trip's shape, or joins its stops if it has no usable one. */
function traceRide(
  city: RoutingCity,
  ride: Ride,
  calls: RunCall[]
): Coordinates[] {
  const { trips, shapes } = city.timetable;
  const { boardPosition, alightPosition } = ride;
  const stops = calls.map(call => city.stops[call.stop]!);
  const rideStops = stops.slice(boardPosition, alightPosition + 1);
  const shapeIndex = trips.shapeIndexes[ride.run.tripIndex]!;
  if (shapeIndex === NO_INDEX) return rideStops;

  const key = `${shapeIndex} ${calls.map(call => call.stop).join()}`;
  const matches = getOrCompute(city.shapeMatches, key, () =>
    matchStopsToShape(shapes, shapeIndex, stops)
  );
  const start = matches[boardPosition];
  const end = matches[alightPosition];
  if (
    !start ||
    !end ||
    Math.max(start.gapMetres, end.gapMetres) > MAX_SHAPE_GAP_METRES
  ) {
    return rideStops;
  }
  return [
    rideStops[0]!,
    ...slicePolyline(shapes, start, end),
    rideStops.at(-1)!,
  ];
}

function describeIntermediateStop(search: JourneySearch, call: RunCall) {
  const { id, name, lat, lon } = search.city.timetable.stops[call.stop]!;
  return {
    stopId: id,
    name,
    lat,
    lon,
    time: convertToDate(search, call.arrival),
  };
}

export function describeBusLeg(search: JourneySearch, ride: Ride): BusLeg {
  const { timetable } = search.city;
  const { stops, routes, trips, stopTimes, headsigns } = timetable;
  const calls = listRunCalls(timetable, ride.run);
  const { stopTimeIndex, isLive } = calls[ride.boardPosition]!;
  const from = stops[ride.boardStop]!;
  const to = stops[ride.alightStop]!;
  const points = traceRide(search.city, ride, calls);
  const scheduledTime =
    ride.run.offsetSeconds + stopTimes.departureSeconds[stopTimeIndex]!;
  return {
    mode: 'bus',
    ...describeCourse(from, to, points),
    start: convertToDate(search, ride.boardTime),
    end: convertToDate(search, ride.alightTime),
    distanceMetres: Math.round(calculateLengthMetres(points)),
    line: routes[trips.routeIndexes[ride.run.tripIndex]!]!.line,
    direction: headsigns[stopTimes.headsignIndexes[stopTimeIndex]!]!,
    fromStopId: from.id,
    toStopId: to.id,
    realtime: isLive,
    delaySec: ride.boardTime - scheduledTime,
    intermediateStops: calls
      .slice(ride.boardPosition + 1, ride.alightPosition)
      .filter(call => call.canBoard || call.canAlight)
      .map(call => describeIntermediateStop(search, call)),
  };
}
