import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../helpers/time';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import {
  listFavouriteStops,
  type Favourite,
} from '../../../services/favouriteStops';

export const FAVOURITES_QUERY_KEY = ['favourite-stops'];

/** Changes to the account's favourites run one at a time, in the order that they were made. */
export const FAVOURITES_MUTATION_OPTIONS = {
  mutationKey: FAVOURITES_QUERY_KEY,
  scope: { id: 'favourite-stops' },
};

export function excludeFavourites(
  favourites: Favourite[],
  excluded: Favourite[]
): Favourite[] {
  const excludedIds = new Set(excluded.map(({ stopId }) => stopId));
  return favourites.filter(({ stopId }) => !excludedIds.has(stopId));
}

/** Returns the account's favourites, then those that are still only on the phone. */
export function useFavourites() {
  const { api } = useServices();
  const isSignedIn = useIsSignedIn();
  const guestFavourites = useAppStore(
    'departures',
    state => state.guestFavourites
  );
  const query = useQuery({
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: () => listFavouriteStops(api),
    enabled: isSignedIn,
    staleTime: MINUTE_MS,
  });
  const accountFavourites = isSignedIn ? (query.data ?? []) : [];

  return {
    favourites: [
      ...accountFavourites,
      ...excludeFavourites(guestFavourites, accountFavourites),
    ],
    hasLoadFailed: isSignedIn && query.isLoadingError,
    reloadFavourites: query.refetch,
  };
}
