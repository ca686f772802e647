import type { ApiClient } from './api';
import type { FavouriteStop } from './generated';
import {
  zAddFavouriteStopResponse,
  zListFavouriteStopsResponse,
  zRemoveFavouriteStopResponse,
} from './generated/zod.gen';

/** What a favourite of the account and one kept on the phone have in common. */
export type Favourite = Pick<FavouriteStop, 'stopId' | 'name'>;

export async function listFavouriteStops(api: ApiClient): Promise<Favourite[]> {
  const { items } = await api.get(
    '/favourite-stops',
    zListFavouriteStopsResponse
  );
  return items;
}

export async function addFavouriteStop(api: ApiClient, stopId: string) {
  await api.post('/favourite-stops', zAddFavouriteStopResponse, {
    body: { stopId },
  });
}

export async function removeFavouriteStop(api: ApiClient, stopId: string) {
  await api.delete('/favourite-stops', zRemoveFavouriteStopResponse, {
    params: { stopId },
  });
}
