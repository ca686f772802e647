// The ways in which one itinerary makes another redundant.
import {
  listBusSegments,
  type BusSegment,
  type Itinerary,
} from './Itinerary.js';

function isNoWorse(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    itinerary.modes === other.modes &&
    itinerary.departure >= other.departure &&
    itinerary.arrival <= other.arrival &&
    itinerary.transferCount <= other.transferCount &&
    itinerary.walking.metres <= other.walking.metres
  );
}

/** Pareto dominance among itineraries that use the same modes. */
export function isDominatedBy(itinerary: Itinerary, other: Itinerary): boolean {
  return isNoWorse(other, itinerary) && !isNoWorse(itinerary, other);
}

function findLongestRide({ segments }: Itinerary): BusSegment | undefined {
  const getSeconds = (ride: BusSegment) => ride.alightTime - ride.boardTime;
  return listBusSegments(segments).sort(
    (left, right) => getSeconds(right) - getSeconds(left)
  )[0];
}

function usesMainVehicleOf(itinerary: Itinerary, other: Itinerary): boolean {
  const mainRun = findLongestRide(other)?.run;
  return listBusSegments(itinerary.segments).some(({ run }) => run === mainRun);
}

/** Variants differ only in how they reach or leave the same bus. */
export function isVariantOf(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    usesMainVehicleOf(itinerary, other) || usesMainVehicleOf(other, itinerary)
  );
}

function describeLines({ segments }: Itinerary): string {
  return listBusSegments(segments)
    .map(segment => segment.lineName)
    .join();
}

export function hasSameLines(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    itinerary.modes === other.modes &&
    describeLines(itinerary) === describeLines(other)
  );
}
