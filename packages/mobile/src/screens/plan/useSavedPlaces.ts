// Home, Work and recent searches. They never leave the phone.
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { Place } from '../../services/generated';

const MAX_RECENT_COUNT = 8;

export const SHORTCUTS = ['home', 'work'] as const;
export type Shortcut = (typeof SHORTCUTS)[number];

export function getPlaceKey({ name, lat, lon }: Place): string {
  return [name, lat, lon].join();
}

export function useSavedPlaces() {
  const store = useServices().stores.plan;
  const savedPlaces = useAppStore('plan', state => state);

  function addRecentPlace(place: Place) {
    const otherPlaces = savedPlaces.recentPlaces.filter(
      other => getPlaceKey(other) !== getPlaceKey(place)
    );
    store.setState({
      recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_COUNT),
    });
  }

  return {
    ...savedPlaces,
    addRecentPlace,
    clearRecentPlaces: () => store.setState({ recentPlaces: [] }),
    setShortcut: (shortcut: Shortcut, place: Place | null) =>
      store.setState({ [shortcut]: place }),
  };
}
