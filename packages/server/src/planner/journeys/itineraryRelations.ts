// The ways in which one itinerary makes another redundant.
import {
  listBusSegments,
  type BusSegment,
  type Itinerary,
} from './Itinerary.js';

/** What an extra transfer must gain, in time or in walking, to be worth making. */
const MIN_GAIN_PER_TRANSFER = { seconds: 2 * 60, metres: 200 };

function isNoWorse(itinerary: Itinerary, other: Itinerary): boolean {
  const savedTransferCount = other.transferCount - itinerary.transferCount;
  const marginSeconds = savedTransferCount * MIN_GAIN_PER_TRANSFER.seconds;
  const marginMetres = savedTransferCount * MIN_GAIN_PER_TRANSFER.metres;
  return (
    savedTransferCount >= 0 &&
    itinerary.departure >= other.departure - marginSeconds &&
    itinerary.arrival <= other.arrival + marginSeconds &&
    itinerary.walking.metres <= other.walking.metres + marginMetres
  );
}

/** Pareto dominance on departure, arrival, transfers and walking, within the same modes. */
export function isDominatedBy(itinerary: Itinerary, other: Itinerary): boolean {
  return (
    itinerary.modes === other.modes &&
    isNoWorse(other, itinerary) &&
    !isNoWorse(itinerary, other)
  );
}

function findLongestRide({ segments }: Itinerary): BusSegment | undefined {
  const getSeconds = (ride: BusSegment) => ride.alightTime - ride.boardTime;
  return listBusSegments(segments).sort(
    (left, right) => getSeconds(right) - getSeconds(left)
  )[0];
}

function usesMainVehicleOf(itinerary: Itinerary, other: Itinerary): boolean {
  const mainRun = findLongestRide(other)?.run;
  return listBusSegments(itinerary.segments).some(
    ({ run }) =>
      run.tripIndex === mainRun?.tripIndex &&
      run.serviceDay === mainRun.serviceDay
  );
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
