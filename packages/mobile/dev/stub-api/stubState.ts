// The data of the stub API's one rider. It lasts until the process ends.
import { randomUUID } from 'node:crypto';
import type * as Api from '../../src/services/generated';
import { getInstant } from './stubRoute';

export interface StubState {
  user: Api.User;
  vehicles: Api.Vehicle[];
  cards: Api.PaymentMethod[];
  orders: (Api.Order & { idempotencyKey: string })[];
  tickets: Api.Ticket[];
  subscriptions: Api.Subscription[];
  favouriteStops: Api.FavouriteStop[];
  rides: Api.BikeRide[];
  parkingSessions: Api.ParkingSession[];
}

export function createCard(isDefault: boolean): Api.PaymentMethod {
  return {
    id: randomUUID(),
    providerRef: 'stub-card',
    brand: isDefault ? 'visa' : 'mastercard',
    last4: isDefault ? '4242' : '4444',
    expMonth: 12,
    expYear: new Date().getFullYear() + 3,
    isDefault,
    expiryStatus: 'valid',
    renewsSubscription: false,
  };
}

export function createStubState(): StubState {
  return {
    user: {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Ana Pop',
      email: 'ana@example.com',
      isEmailConfirmed: true,
      pendingEmail: null,
      phone: null,
      hasPassword: true,
      theme: 'system',
      language: 'en',
      createdAt: getInstant(),
      deletionRequestedAt: null,
      erasureAt: null,
    },
    vehicles: [{ id: randomUUID(), plate: 'BV12ABC', label: 'Dacia' }],
    cards: [createCard(true)],
    orders: [],
    tickets: [],
    subscriptions: [],
    favouriteStops: [],
    rides: [],
    parkingSessions: [],
  };
}
