import type {
  AuthSession,
  City,
  User,
  Vehicle,
} from '../src/services/generated';

/** The time on the test phone and the mock API: 09:41 in the city. */
export const NOW = '2027-01-11T07:41:00.000Z';

/** Returns a valid UUID that ends in `index`. */
export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createUser(overrides?: Partial<User>): User {
  return {
    id: createId(1),
    name: 'Ana Pop',
    email: 'ana@example.com',
    isEmailConfirmed: true,
    pendingEmail: null,
    phone: null,
    hasPassword: true,
    theme: 'system',
    language: 'en',
    createdAt: '2026-12-01T10:00:00.000Z',
    deletionRequestedAt: null,
    erasureAt: null,
    ...overrides,
  };
}

export function createAuthSession(
  overrides?: Partial<AuthSession>
): AuthSession {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: createUser(),
    ...overrides,
  };
}

export function createVehicle(overrides?: Partial<Vehicle>): Vehicle {
  return { id: createId(2), plate: 'BV12ABC', label: 'Dacia', ...overrides };
}

export function createCity(overrides?: Partial<City>): City {
  return {
    name: 'Brașov',
    timeZone: 'Europe/Bucharest',
    centre: { lat: 45.65, lon: 25.6 },
    bounds: null,
    attributions: ['© OpenStreetMap contributors'],
    ...overrides,
  };
}
