import type { ApiClient } from './api';
import type { Coordinates } from './generated';
import {
  zListDeparturesResponse,
  zListStopsResponse,
} from './generated/zod.gen';

type StopFilter = Partial<Coordinates> & { query?: string };

export async function listStops(
  api: ApiClient,
  params: StopFilter,
  signal: AbortSignal
) {
  const { items } = await api.get('/stops', zListStopsResponse, {
    params,
    signal,
  });
  return items;
}

export function getDepartureBoard(api: ApiClient, stopId: string) {
  return api.get('/departures', zListDeparturesResponse, {
    params: { stopId },
  });
}
