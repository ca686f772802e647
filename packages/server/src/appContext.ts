import type { BikeOperator } from './integrations/bikes/BikeOperator.js';
import type { PaymentGateway } from './integrations/payments/PaymentGateway.js';
import { createBikeStationStore } from './services/bikes/bikeStationStore.js';
import type { BackgroundService, ServiceContext } from './services/context.js';
import { createPlaceStore } from './services/geocoding/placeStore.js';
import { createJourneyPlanner } from './services/journeys/journeyPlanner.js';
import { createParkingZoneStore } from './services/parking/parkingZoneStore.js';
import type { SubscriptionBilling } from './services/subscriptions/subscriptionBilling.js';
import { createRealtimeStore } from './services/transit/realtimeStore.js';
import { createTimetableStore } from './services/transit/timetableStore.js';

/** What an entry point passes to `buildApp`. */
export interface AppDependencies extends ServiceContext {
  paymentGateway: PaymentGateway;
  subscriptionBilling: SubscriptionBilling;
  bikeOperator: BikeOperator;
}

/** Returns one replica's in-memory services, in the order that they start. */
export function createBackgroundServices(dependencies: AppDependencies) {
  const timetableStore = createTimetableStore(dependencies);
  const transitContext = { ...dependencies, timetableStore };
  const stores = {
    timetableStore,
    realtimeStore: createRealtimeStore(transitContext),
    placeStore: createPlaceStore(transitContext),
    bikeStationStore: createBikeStationStore(dependencies),
    parkingZoneStore: createParkingZoneStore(dependencies),
  };
  return {
    ...stores,
    journeyPlanner: createJourneyPlanner({ ...dependencies, ...stores }),
  } satisfies Record<string, BackgroundService>;
}

export type BackgroundServices = ReturnType<typeof createBackgroundServices>;

/** What routes and jobs pass to services. */
export type AppContext = AppDependencies & BackgroundServices;
