import type { ApiClient } from './api';
import type { Coordinates, JourneyLeg, ListJourneysData } from './generated';
import { zListJourneysResponse } from './generated/zod.gen';

export type TravelMode = JourneyLeg['mode'];

export type JourneyTime =
  { kind: 'now' } | { kind: 'depart' | 'arrive'; epochMs: number };

export interface JourneyRequest {
  from: Coordinates;
  to: Coordinates;
  time: JourneyTime;
  modes: TravelMode[];
}

export async function listJourneys(
  api: ApiClient,
  { from, to, time, modes }: JourneyRequest,
  signal: AbortSignal
) {
  const params: ListJourneysData['query'] = {
    fromLat: String(from.lat),
    fromLon: String(from.lon),
    toLat: String(to.lat),
    toLon: String(to.lon),
    modes: modes.join(),
  };
  if (time.kind !== 'now') {
    params.time = new Date(time.epochMs).toISOString();
    params.arriveBy = String(time.kind === 'arrive');
  }
  const { items } = await api.get('/journeys', zListJourneysResponse, {
    params,
    signal,
  });
  return items;
}
