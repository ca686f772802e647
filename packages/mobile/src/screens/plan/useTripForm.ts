// What the rider asks of the planner: from, to, when and how.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from '../../hooks/useLocation';
import { useSettledPosition } from '../../hooks/useSettledPosition';
import type { EndpointLabel } from '../../navigation/params/plan';
import type { Place } from '../../services/generated';
import type {
  JourneyRequest,
  JourneyTime,
  TravelMode,
} from '../../services/journeys';
import { TRAVEL_MODES } from './travelModes';

export const MY_LOCATION = 'my_location';

export type Endpoint = Place | typeof MY_LOCATION;
export type EndpointField = 'from' | 'to';

interface TripValues {
  from: Endpoint | null;
  to: Endpoint | null;
  time: JourneyTime;
  modes: TravelMode[];
}

const INITIAL_VALUES: TripValues = {
  from: MY_LOCATION,
  to: null,
  time: { kind: 'now' },
  modes: TRAVEL_MODES,
};

export function useTripForm() {
  const { t } = useTranslation();
  const location = useLocation();
  const position = useSettledPosition(location.position);
  const [{ from, to, time, modes }, setValues] = useState(INITIAL_VALUES);

  function updateValues(changes: Partial<TripValues>) {
    setValues(values => ({ ...values, ...changes }));
  }

  /** "My location" counts as an empty field while the phone cannot supply one. */
  function getLabel(endpoint: Endpoint | null): EndpointLabel | null {
    if (endpoint !== MY_LOCATION) return endpoint;
    const canLocate = position !== null || location.status === 'locating';
    return canLocate ? { name: t('plan.myLocation'), description: null } : null;
  }

  const fromPoint = from === MY_LOCATION ? position : from;
  const toPoint = to === MY_LOCATION ? position : to;
  const request: JourneyRequest | null =
    fromPoint && toPoint ? { from: fromPoint, to: toPoint, time, modes } : null;

  return {
    labels: { from: getLabel(from), to: getLabel(to) },
    points: { from: fromPoint, to: toPoint },
    time,
    modes,
    request,
    /** Changes with the rider's input, but not as they move. */
    inputKey: JSON.stringify([from, to, time, modes]),
    updateValues,
    swapEndpoints: () => updateValues({ from: to, to: from }),
    resetTrip: () => setValues({ ...INITIAL_VALUES, modes }),
  };
}

export type TripForm = ReturnType<typeof useTripForm>;
