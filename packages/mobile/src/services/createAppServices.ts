// Builds the app's long-lived objects, once, from what the entry point passes in.
import type { Device } from '../device/Device';
import { createI18n } from '../i18n/createI18n';
import { createStores } from '../stores/createStores';
import { createApiClient } from './api/createApiClient';
import { createQueryClient } from './api/createQueryClient';
import { createTrustedClock } from './clock/createTrustedClock';
import { createLocationTracker } from './createLocationTracker';
import { createSession } from './session/createSession';

export function createAppServices(device: Device, apiUrl: string) {
  const stores = createStores(device);
  const clock = createTrustedClock(device.clock, device.storage);
  const session = createSession(device, stores);
  const i18n = createI18n(stores.preferences.getState().language);

  stores.preferences.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  return {
    device,
    stores,
    clock,
    session,
    i18n,
    api: createApiClient(apiUrl, session, clock),
    queryClient: createQueryClient(),
    locationTracker: createLocationTracker(device.location),
  };
}

export type AppServices = ReturnType<typeof createAppServices>;
