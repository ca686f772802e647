import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useServices } from '../../../hooks/useServices';
import { hasErrorCode } from '../../../services/api';
import { addFavouriteStop } from '../../../services/favouriteStops';
import {
  FAVOURITES_MUTATION_OPTIONS,
  FAVOURITES_QUERY_KEY,
} from './useFavourites';

function ignoreRemovedStop(error: unknown) {
  if (!hasErrorCode(error, 'stop_not_found')) throw error;
}

/**
 * Moves a guest's favourites into the account after sign-in. If that fails they
 * stay on the phone, and the next reconnection or return to the app tries again.
 */
export function FavouriteMerger() {
  const { api, stores } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const hasGuestFavourites = useAppStore(
    'departures',
    state => state.guestFavourites.length > 0
  );
  const shouldMerge =
    isSignedIn && isOnline && isForeground && hasGuestFavourites;

  const { mutate: mergeFavourites } = useMutation({
    ...FAVOURITES_MUTATION_OPTIONS,
    async mutationFn() {
      for (const { stopId } of stores.departures.getState().guestFavourites) {
        await addFavouriteStop(api, stopId).catch(ignoreRemovedStop);
      }
      // A list that was requested before the merge would lack these stops.
      await queryClient.cancelQueries({ queryKey: FAVOURITES_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
      stores.departures.setState({ guestFavourites: [] });
    },
  });

  useEffect(() => {
    if (shouldMerge) mergeFavourites();
  }, [shouldMerge, mergeFavourites]);

  return null;
}
