import { useState } from 'react';
import type { Journey } from '../../../services/generated';
import type { JourneyRequest } from '../../../services/journeys';
import { countMinutes, listBusLegs } from '../journeyFacts';
import { useCurrentMinute } from '../useCurrentMinute';
import { useJourneys } from '../useJourneys';

/** Follows the delays of a journey by bus, and keeps its last known version. */
export function useLiveJourney(
  openedJourney: Journey,
  request: JourneyRequest
) {
  const [journey, setJourney] = useState(openedJourney);
  const nowMs = useCurrentMinute();
  const lastBusLeg = listBusLegs(journey).at(-1);
  const hasBusToCatch =
    lastBusLeg !== undefined && countMinutes(nowMs, lastBusLeg.start) >= 0;
  const query = useJourneys(hasBusToCatch ? request : null);

  const updatedJourney = query.data?.find(({ id }) => id === journey.id);
  if (updatedJourney && updatedJourney !== journey) setJourney(updatedJourney);

  return {
    journey,
    hasRefreshFailed: query.isError,
    /** The planner no longer offers it, after a delay or a cancellation. */
    isWithdrawn: query.isSuccess && !updatedJourney,
  };
}
