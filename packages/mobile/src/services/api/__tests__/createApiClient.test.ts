import { AxiosError } from 'axios';
import { createTestDevice } from '../../../../test/device/createTestDevice';
import { createAuthSession, createVehicle } from '../../../../test/fixtures';
import { createProblem, setUpMockApi } from '../../../../test/mockApi';
import { createAppServices } from '../../createAppServices';
import { getCity } from '../../city';
import { listVehicles } from '../../vehicles';
import { convertToApiError } from '../ApiError';

const server = setUpMockApi();
const refreshedSession = createAuthSession({
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
});

async function createSignedInServices() {
  const device = createTestDevice();
  const services = createAppServices(device, server.getUrl());
  await services.session.startSession(createAuthSession());
  return { ...services, device };
}

function expireAccessToken() {
  server.setResponse('POST /auth/refresh', refreshedSession);
  server.setHandler('GET /vehicles', ({ headers }) =>
    headers.authorization === 'Bearer access-2'
      ? { body: { items: [createVehicle()] } }
      : createProblem(401, 'unauthorized')
  );
}

describe('errors', () => {
  it.each([
    ['a dropped connection', 'disconnect', 'network_unreachable'],
    [
      'a body that fails its schema',
      { body: { items: [{}] } },
      'invalid_response',
    ],
    [
      "a proxy's error page",
      { status: 502, body: 'Bad Gateway' },
      'service_unavailable',
    ],
    [
      'an unknown code',
      { status: 409, body: { code: 'new', detail: '' } },
      'unknown',
    ],
    ['a problem', createProblem(429, 'rate_limited'), 'rate_limited'],
  ])('gives %s an error code', async (_, response, code) => {
    const { api } = await createSignedInServices();
    server.setHandler('GET /vehicles', () => response);

    await expect(listVehicles(api)).rejects.toMatchObject({ code });
  });

  it("keeps a problem's extension members", async () => {
    const { api } = await createSignedInServices();
    server.setProblem('GET /vehicles', 409, 'price_changed', {
      amountMinor: 500,
    });

    await expect(listVehicles(api)).rejects.toMatchObject({
      problem: { amountMinor: 500 },
    });
  });

  it('gives a timeout its own code', () => {
    const error = convertToApiError(new AxiosError('timeout', 'ECONNABORTED'));

    expect(error.code).toBe('timeout');
  });
});

describe('refresh', () => {
  beforeEach(expireAccessToken);

  it('retries with the new access token', async () => {
    const { api } = await createSignedInServices();

    expect(await listVehicles(api)).toMatchObject([{ plate: 'BV12ABC' }]);
  });

  it('is shared by concurrent requests', async () => {
    const { api } = await createSignedInServices();

    await Promise.all([
      listVehicles(api),
      listVehicles(api),
      listVehicles(api),
    ]);

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('saves the rotated tokens in the keystore', async () => {
    const { api, device } = await createSignedInServices();

    await listVehicles(api);

    expect(device.secrets.get('tokens')).toBe(
      '{"accessToken":"access-2","refreshToken":"refresh-2"}'
    );
  });

  it('retries only once', async () => {
    const { api } = await createSignedInServices();
    server.setProblem('GET /vehicles', 401, 'unauthorized');

    await expect(listVehicles(api)).rejects.toThrow();

    expect(server.listRequests('GET /vehicles')).toHaveLength(2);
  });

  it('expires the session when it is refused', async () => {
    const { api, stores } = await createSignedInServices();
    server.setProblem('POST /auth/refresh', 401, 'invalid_refresh_token');

    await expect(listVehicles(api)).rejects.toThrow();

    expect(stores.session.getState().user).toBeNull();
  });

  it.each([
    ['a server error', createProblem(500, 'internal_error')],
    ['a dropped connection', 'disconnect'],
  ])('keeps the session after %s', async (_, response) => {
    const { api, stores } = await createSignedInServices();
    server.setHandler('POST /auth/refresh', () => response);

    await expect(listVehicles(api)).rejects.toThrow();

    expect(stores.session.getState().user?.name).toBe('Ana Pop');
  });

  it('saves no tokens that arrive after a sign-out', async () => {
    const { api, session, device } = await createSignedInServices();
    server.setHandler('POST /auth/refresh', async () => {
      await session.endSession();
      return { body: refreshedSession };
    });

    await expect(listVehicles(api)).rejects.toThrow();

    expect(device.secrets.size).toBe(0);
  });
});

describe('with a locked keystore', () => {
  async function restartWithLockedKeystore() {
    const { device } = await createSignedInServices();
    device.phone.setState({ isKeystoreLocked: true });
    return createAppServices(device, server.getUrl());
  }

  it('still reaches public routes', async () => {
    const { api } = await restartWithLockedKeystore();

    expect(await getCity(api)).toMatchObject({ name: 'Brașov' });
  });

  it('reports the keystore, not an ended session', async () => {
    const { api } = await restartWithLockedKeystore();
    expireAccessToken();

    await expect(listVehicles(api)).rejects.toMatchObject({
      code: 'keystore_unavailable',
    });
  });
});

it('rejects a response that arrives after a sign-out', async () => {
  const { api, session } = await createSignedInServices();
  server.setHandler('GET /vehicles', async () => {
    await session.endSession();
    return { body: { items: [createVehicle()] } };
  });

  await expect(listVehicles(api)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

it("sets the clock from a response's X-Server-Time", async () => {
  const { api, clock } = await createSignedInServices();
  server.setServerTime('2027-01-11T05:00:00.000Z');

  await getCity(api);

  expect(new Date(clock.getNowMs()).toISOString()).toBe(
    '2027-01-11T05:00:00.000Z'
  );
});
