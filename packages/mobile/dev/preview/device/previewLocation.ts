import type { LocationService } from '../../../src/device/LocationService';
import type { City } from '../../../src/services/generated';
import { API_PATH } from '../apiProxy.mts';
import { useSettings } from '../settingsStore';

const ACCURACY_METRES = { allowed: 8, inaccurate: 180 };

let cityCentre: City['centre'] | undefined;

async function findCityCentre() {
  if (cityCentre) return cityCentre;
  const response = await fetch(`${API_PATH}/city`).catch(() => null);
  if (response?.ok) cityCentre = ((await response.json()) as City).centre;
  return cityCentre;
}

function isLocationAllowed() {
  return useSettings.getState().location !== 'denied';
}

export const previewLocation: LocationService = {
  requestPermission: () =>
    Promise.resolve(isLocationAllowed() ? 'granted' : 'blocked'),
  hasPermission: () => Promise.resolve(isLocationAllowed()),
  watchPosition(onPosition, onFailure) {
    let isWatching = true;

    async function reportPosition() {
      const point = await (useSettings.getState().coordinates ??
        findCityCentre());
      if (!isWatching) return;
      const { location } = useSettings.getState();
      if (location === 'denied') onFailure('denied');
      else if (location === 'no_fix' || !point) onFailure('no_fix');
      else onPosition({ ...point, accuracyMetres: ACCURACY_METRES[location] });
    }

    void reportPosition();
    const unsubscribe = useSettings.subscribe(() => void reportPosition());
    return () => {
      isWatching = false;
      unsubscribe();
    };
  },
};
