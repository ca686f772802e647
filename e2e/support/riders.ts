import { randomBytes } from 'node:crypto';
import type {
  AuthSession,
  User,
  Vehicle,
} from '../../packages/mobile/src/services/generated';
import { createApiClient, type ApiClient } from './apiClient';

const PASSWORD = 'end-to-end-password';

export interface RiderOptions {
  /** Saves a default card that behaves this way. */
  cardBehaviour?: 'approve' | 'decline' | 'challenge';
  /** Saves a vehicle with this plate. */
  plate?: string;
}

export interface Rider {
  email: string;
  password: string;
  session: AuthSession;
  /** Calls the API as this rider. */
  api: ApiClient;
  paymentMethodId?: string;
  vehicleId?: string;
}

export async function signUpRider(
  language: User['language'],
  { cardBehaviour, plate }: RiderOptions = {}
): Promise<Rider> {
  const email = `ana.${randomBytes(3).toString('hex')}@example.com`;
  const session = await createApiClient().post<AuthSession>('/auth/sign-up', {
    name: 'Ana Pop',
    email,
    password: PASSWORD,
    acceptsTerms: true,
    language,
  });
  const api = createApiClient(session.accessToken);
  const rider: Rider = { email, password: PASSWORD, session, api };

  if (cardBehaviour) {
    const card = await api.post<{ id: string }>('/dev/payments/cards', {
      email,
      behaviour: cardBehaviour,
    });
    rider.paymentMethodId = card.id;
  }
  if (plate) {
    const vehicle = await api.post<Vehicle>('/vehicles', {
      plate,
      label: 'Dacia',
    });
    rider.vehicleId = vehicle.id;
  }
  return rider;
}
