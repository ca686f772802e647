// Journeys without a bus. They start, or end, exactly at the requested time.
import { calculateTravelCost } from './costs.js';
import {
  createItinerary,
  createWalk,
  sumTravel,
  type Itinerary,
  type StreetSegment,
} from './Itinerary.js';
import type { JourneySearch } from './JourneySearch.js';
import { listRentals } from './streetLinks.js';

const MAX_WALK_SECONDS = 90 * 60;
const MAX_WALK_ONLY_SECONDS = 4 * 60 * 60;

function scheduleSegments(
  { time, arriveBy }: JourneySearch,
  segments: StreetSegment[]
) {
  const departure = arriveBy ? time - sumTravel(segments).seconds : time;
  return createItinerary(segments, departure);
}

export function findWalkItinerary(
  search: JourneySearch
): Itinerary | undefined {
  const { city, origin, destination, modes } = search;
  const isWalkOnly = modes.every(mode => mode === 'walk');
  const maxSeconds = isWalkOnly ? MAX_WALK_ONLY_SECONDS : MAX_WALK_SECONDS;
  const travel = city.streets.measureWalk(origin, destination, maxSeconds);
  return (
    travel &&
    scheduleSegments(search, [createWalk(origin, destination, travel)])
  );
}

export function findBikeItinerary(
  search: JourneySearch
): Itinerary | undefined {
  const { city, origin, destination } = search;
  const lastWalks = new Map(
    city.bikes
      .findStations(destination, 'return')
      .map(reach => [
        reach.target,
        createWalk(reach.target, destination, reach),
      ])
  );
  const itineraries = listRentals(city, origin, 'pickup').flatMap(
    ([walk, ride]) => {
      const lastWalk = lastWalks.get(ride.to);
      return lastWalk ? scheduleSegments(search, [walk, ride, lastWalk]) : [];
    }
  );
  return itineraries.sort(
    (left, right) => calculateTravelCost(left) - calculateTravelCost(right)
  )[0];
}
