// Adds geometry, steps and names to an itinerary that has been selected.
import { describeBusLeg } from './describeBusLeg.js';
import { describeCourse } from './describeCourse.js';
import {
  calculateEndTime,
  getDuration,
  listBusSegments,
  type Itinerary,
  type Segment,
  type StreetSegment,
} from './Itinerary.js';
import type { Journey, JourneyLeg, StreetLeg } from './Journey.js';
import { convertToDate, type JourneySearch } from './JourneySearch.js';
import type { RoutingCity } from './RoutingCity.js';
import { listRunCalls } from './runCalls.js';

function describeStreetLeg(
  search: JourneySearch,
  { mode, from, to, seconds, metres }: StreetSegment,
  startTime: number
): StreetLeg {
  const { points, steps, isEstimated } = search.city.streets.tracePath(
    mode,
    from,
    to
  );
  return {
    ...describeCourse(from, to, points),
    start: convertToDate(search, startTime),
    end: convertToDate(search, startTime + seconds),
    distanceMetres: metres,
    steps,
    isEstimated,
  };
}

function describeLeg(
  search: JourneySearch,
  segment: Segment,
  startTime: number
): JourneyLeg {
  if (segment.mode === 'bus') return describeBusLeg(search, segment);
  const leg = describeStreetLeg(search, segment, startTime);
  if (segment.mode === 'walk') return { mode: 'walk', ...leg };
  const { bikes } = search.city;
  return {
    mode: 'bike',
    ...leg,
    fromStationId: segment.from.stationId,
    toStationId: segment.to.stationId,
    bikesAvailable: bikes.getStatus(segment.from).bikesAvailable,
    docksAvailable: bikes.getStatus(segment.to).docksAvailable,
  };
}

function describeLegs(search: JourneySearch, itinerary: Itinerary) {
  const legs = [];
  let time = itinerary.departure;
  for (const segment of itinerary.segments) {
    legs.push(describeLeg(search, segment, time));
    time = calculateEndTime(time, segment);
  }
  return legs;
}

function listFareZones({ timetable }: RoutingCity, { segments }: Itinerary) {
  const zoneIds = listBusSegments(segments).flatMap(ride =>
    listRunCalls(timetable, ride.run)
      .slice(ride.boardPosition, ride.alightPosition + 1)
      .flatMap(call => timetable.stops[call.stop]!.zoneId ?? [])
  );
  return [...new Set(zoneIds)];
}

function identifySegment(segment: Segment): string {
  if (segment.mode === 'walk') return 'walk';
  return segment.mode === 'bus'
    ? `bus:${segment.run.serviceDay}:${segment.run.tripIndex}`
    : `bike:${segment.from.stationId}:${segment.to.stationId}`;
}

export function describeJourney(
  search: JourneySearch,
  itinerary: Itinerary
): Journey {
  return {
    id: itinerary.segments.map(identifySegment).join(),
    durationSec: getDuration(itinerary),
    departure: convertToDate(search, itinerary.departure),
    arrival: convertToDate(search, itinerary.arrival),
    walkingMetres: itinerary.walking.metres,
    transferCount: itinerary.transferCount,
    legs: describeLegs(search, itinerary),
    fareZones: listFareZones(search.city, itinerary),
  };
}
