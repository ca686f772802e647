import { randomUUID } from 'node:crypto';
import type * as Api from '../../../src/services/generated';
import { defineRoute, getInstant } from '../stubRoute';
import type { StubState } from '../stubState';

const ERASURE_DELAY_MINUTES = 30 * 24 * 60;

function listBlockers({ parkingSessions }: StubState): Api.DeletionBlocker[] {
  return parkingSessions
    .filter(({ endAt }) => endAt > getInstant())
    .map(({ id, plate, endAt }) => ({
      kind: 'parking',
      id,
      plate,
      productName: null,
      endsAt: endAt,
    }));
}

export function createAccountRoutes(state: StubState) {
  const { user } = state;
  const session: Api.AuthSession = {
    accessToken: 'stub-access',
    refreshToken: 'stub-refresh',
    user,
  };
  const updateUser = (changes: Partial<Api.User>) =>
    Object.assign(user, changes);

  return [
    defineRoute<Api.AuthSession, Api.SignUpData>(
      'POST /auth/sign-up',
      ({ body: { name, email, language = 'en' } }) => {
        updateUser({ name, email, language });
        return session;
      }
    ),
    defineRoute<Api.AuthSession>('POST /auth/sign-in', () => session),
    defineRoute<Api.AuthSession>('POST /auth/refresh', () => session),
    defineRoute<Api.VerifySignInLinkResponse>('POST /auth/link/verify', () => ({
      ...session,
      credentialsReset: false,
    })),
    defineRoute('POST /auth/link', () => undefined),
    defineRoute('POST /auth/sign-out', () => undefined),

    defineRoute<Api.User>('GET /me', () => user),
    defineRoute<Api.User, Api.UpdateProfileData>('PATCH /me', ({ body }) =>
      updateUser(body)
    ),
    defineRoute<Api.User>('PUT /me/password', () => user),
    defineRoute<Api.User, Api.RequestEmailChangeData>(
      'POST /me/email',
      ({ body }) => updateUser({ pendingEmail: body.email })
    ),
    defineRoute<Api.User>('POST /me/email/confirm', () => user),
    defineRoute('POST /me/email/resend', () => undefined),

    defineRoute<Api.DeletionStatus>('GET /me/deletion', () => ({
      blockers: listBlockers(state),
      forfeitedDayCount: 0,
      unpaidRide: null,
    })),
    defineRoute<Api.RequestDeletionResponse>('POST /me/deletion', () => {
      const erasureAt = getInstant(ERASURE_DELAY_MINUTES);
      updateUser({ deletionRequestedAt: getInstant(), erasureAt });
      return { erasureAt };
    }),
    defineRoute<Api.User>('DELETE /me/deletion', () =>
      updateUser({ deletionRequestedAt: null, erasureAt: null })
    ),

    defineRoute<Api.ListVehiclesResponse>('GET /vehicles', () => ({
      items: state.vehicles,
    })),
    defineRoute<Api.Vehicle, Api.AddVehicleData>(
      'POST /vehicles',
      ({ body: { plate, label = null } }) => {
        const vehicle = { id: randomUUID(), plate, label };
        state.vehicles.push(vehicle);
        return vehicle;
      }
    ),
    defineRoute('DELETE /vehicles/{id}', ({ path }) => {
      state.vehicles = state.vehicles.filter(({ id }) => id !== path.id);
    }),
  ];
}
