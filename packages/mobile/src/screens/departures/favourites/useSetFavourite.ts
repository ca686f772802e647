import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import {
  addFavouriteStop,
  removeFavouriteStop,
  type Favourite,
} from '../../../services/favouriteStops';
import {
  excludeFavourites,
  FAVOURITES_MUTATION_OPTIONS,
  FAVOURITES_QUERY_KEY,
} from './useFavourites';

interface FavouriteChange {
  stop: Favourite;
  isFavourite: boolean;
}

function applyChange(
  favourites: Favourite[],
  { stop, isFavourite }: FavouriteChange
) {
  const others = excludeFavourites(favourites, [stop]);
  return isFavourite ? [...others, stop] : others;
}

/** Shows the change at once, and takes it back if the server does not save it. */
function useAccountChange() {
  const { api } = useServices();
  const { showErrorToast } = useToast();
  const queryClient = useQueryClient();
  const queryKey = FAVOURITES_QUERY_KEY;

  function updateCache(change: FavouriteChange) {
    queryClient.setQueryData<Favourite[]>(queryKey, (favourites = []) =>
      applyChange(favourites, change)
    );
  }

  return useMutation({
    ...FAVOURITES_MUTATION_OPTIONS,
    mutationFn: ({ stop, isFavourite }: FavouriteChange) =>
      isFavourite
        ? addFavouriteStop(api, stop.stopId)
        : removeFavouriteStop(api, stop.stopId),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      updateCache(change);
    },
    onError(error, change) {
      updateCache({ ...change, isFavourite: !change.isFavourite });
      showErrorToast(error);
    },
    onSettled() {
      const isLastChange =
        queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Returns a function that saves a change to the account, or for a guest on the phone. */
export function useSetFavourite() {
  const { stores } = useServices();
  const isSignedIn = useIsSignedIn();
  const accountChange = useAccountChange();

  return function setFavourite(change: FavouriteChange) {
    if (isSignedIn) accountChange.mutate(change);
    // A rider's removal also reaches a favourite that has not been merged yet.
    if (!isSignedIn || !change.isFavourite) {
      stores.departures.setState(({ guestFavourites }) => ({
        guestFavourites: applyChange(guestFavourites, change),
      }));
    }
  };
}
