import type { ApiClient } from './api';
import type { Coordinates } from './generated';
import {
  zReverseGeocodeResponse,
  zSearchPlacesResponse,
} from './generated/zod.gen';

export async function searchPlaces(
  api: ApiClient,
  params: { query: string } & Partial<Coordinates>,
  signal: AbortSignal
) {
  const { items } = await api.get('/geocoding/search', zSearchPlacesResponse, {
    params,
    signal,
  });
  return items;
}

export async function reverseGeocode(api: ApiClient, params: Coordinates) {
  const { place } = await api.get(
    '/geocoding/reverse',
    zReverseGeocodeResponse,
    {
      params,
    }
  );
  return place;
}
