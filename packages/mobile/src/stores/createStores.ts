import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import { createBikesStore } from './bikesStore';
import { createCityStore } from './cityStore';
import { createDeparturesStore } from './departuresStore';
import { createOverlayStore } from './overlayStore';
import { createParkingStore } from './parkingStore';
import { createPlanStore } from './planStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore } from './sessionStore';
import { createTicketsStore } from './ticketsStore';
import { createWalletStore } from './walletStore';

export function createStores({ storage, locale }: Device) {
  return {
    city: createCityStore(storage),
    overlay: createOverlayStore(),
    preferences: createPreferencesStore(storage, locale),
    session: createSessionStore(storage),
    plan: createPlanStore(storage),
    departures: createDeparturesStore(storage),
    tickets: createTicketsStore(storage),
    wallet: createWalletStore(storage),
    bikes: createBikesStore(storage),
    parking: createParkingStore(storage),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Every other store counts as personal, so a new one is cleared by default. */
const IMPERSONAL_STORE_NAMES = ['city', 'overlay', 'preferences'];

export function clearPersonalStores(stores: Stores): void {
  for (const [name, store] of Object.entries<StoreApi<unknown>>(stores)) {
    if (IMPERSONAL_STORE_NAMES.includes(name)) continue;
    store.setState(store.getInitialState(), true);
  }
}
