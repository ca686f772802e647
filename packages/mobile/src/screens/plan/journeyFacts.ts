// Values that the result cards and the detail screen derive from a journey.
import { getEpochMs, MINUTE_MS, type Instant } from '../../helpers/time';
import type { Journey, JourneyLeg } from '../../services/generated';
import type { JourneyRequest } from '../../services/journeys';

/** Counts whole clock minutes, so that a duration agrees with the times beside it. */
export function countMinutes(start: Instant, end: Instant): number {
  const getMinute = (instant: Instant) =>
    Math.floor(getEpochMs(instant) / MINUTE_MS);
  return getMinute(end) - getMinute(start);
}

export function getLegMinutes(leg: JourneyLeg): number {
  return Math.max(countMinutes(leg.start, leg.end), 1);
}

export function getJourneyMinutes(journey: Journey): number {
  return Math.max(countMinutes(journey.departure, journey.arrival), 1);
}

export function listBusLegs(journey: Journey) {
  return journey.legs.filter(leg => leg.mode === 'bus');
}

/** Returns null for a free journey, and when the price of any part is unknown. */
export function getJourneyCostMinor(journey: Journey): number | null {
  const { legs, suggestedTicket, bikeCostMinor } = journey;
  const hasUnknownPrice = legs.some(
    ({ mode }) =>
      (mode === 'bus' && !suggestedTicket) ||
      (mode === 'bike' && bikeCostMinor === null)
  );
  const costMinor = (suggestedTicket?.priceMinor ?? 0) + (bikeCostMinor ?? 0);
  return hasUnknownPrice || costMinor === 0 ? null : costMinor;
}

/** Returns a request that keeps finding `journey`; "leave now" loses it once it has begun. */
export function fixRequestTime(
  request: JourneyRequest,
  journey: Journey,
  nowMs: number
): JourneyRequest {
  if (request.time.kind !== 'now') return request;
  const epochMs = Math.min(nowMs, getEpochMs(journey.departure));
  return { ...request, time: { kind: 'depart', epochMs } };
}
