import { describe, expect } from 'vitest';
import { INSPECTION_API_KEY } from '../support/environment.js';
import { addCard } from '../support/payments.js';
import type { TestServer } from '../support/testServer.js';
import { it } from './fixtures.js';
import { advanceMinutes, createDriver } from './support.js';

describe('history', () => {
  it('lists a session with its payment once it has ended', async ({
    server,
    driver,
  }) => {
    await driver.startSession();
    advanceMinutes(server, 45);
    await driver.startSession();

    const response = await driver.get('/parking/sessions?segment=history');

    expect(response.json().items).toMatchObject([
      {
        status: 'ended',
        payments: [{ durationMinutes: 45, amountMinor: 600 }],
      },
    ]);
  });

  it('omits a session that was never paid', async ({ server, driver }) => {
    const paymentMethodId = await addCard(server, driver, 'decline');
    await driver.requestSession({ paymentMethodId });

    const response = await driver.get('/parking/sessions');

    expect(response.json().items).toEqual([]);
  });

  it('keeps the plate of a removed vehicle', async ({ server, driver }) => {
    const sessionId = await driver.startSession();
    advanceMinutes(server, 45);

    await driver.delete(`/vehicles/${driver.vehicleId}`);

    expect(await driver.readSession(sessionId)).toMatchObject({
      vehicleId: null,
      plate: 'BV12ABC',
    });
  });

  it('stores the end of an expired session', async ({ server, driver }) => {
    await driver.startSession();
    advanceMinutes(server, 45);

    await server.runScheduledJob('end_expired_parking_sessions');

    expect(
      await server.database
        .selectFrom('parkingSessions')
        .select('status')
        .execute()
    ).toEqual([{ status: 'ended' }]);
  });
});

describe("another rider's data", () => {
  it.for(['requestExtension', 'stopSession'] as const)(
    'is refused to %s',
    async (action, { server, driver }) => {
      const sessionId = await driver.startSession();
      const otherDriver = await createDriver(server, 'B101XYZ');

      const response = await otherDriver[action](sessionId);

      expect(response.statusCode).toBe(404);
    }
  );

  it('cannot be read', async ({ server, driver }) => {
    const sessionId = await driver.startSession();
    const otherDriver = await createDriver(server);

    const response = await otherDriver.get(`/parking/sessions/${sessionId}`);

    expect(response.statusCode).toBe(404);
  });

  it('is not listed, even for the same plate', async ({ server, driver }) => {
    await driver.startSession();
    const otherDriver = await createDriver(server);

    const response = await otherDriver.get('/parking/sessions?segment=active');

    expect(response.json().items).toEqual([]);
  });

  it.for(['vehicleId', 'paymentMethodId'] as const)(
    'is refused as the %s of a session',
    async (field, { server, driver }) => {
      const otherDriver = await createDriver(server, 'B101XYZ');

      const response = await otherDriver.requestSession({
        [field]: driver[field],
      });

      expect(response.statusCode).toBe(404);
    }
  );
});

describe('inspection', () => {
  function inspectPlate(server: TestServer, apiKey = INSPECTION_API_KEY) {
    return server.guest.get(
      '/inspection/parking-sessions?plate=bv-12-abc',
      undefined,
      { 'x-api-key': apiKey }
    );
  }

  it('shows where and until when a plate has paid', async ({
    server,
    driver,
  }) => {
    await driver.startSession();

    expect((await inspectPlate(server)).json()).toEqual({
      isPaid: true,
      items: [
        {
          plate: 'BV12ABC',
          zoneCode: 'A1',
          zoneName: 'Centrul istoric',
          startAt: '2027-01-11T07:00:00.000Z',
          endAt: '2027-01-11T07:45:00.000Z',
        },
      ],
    });
  });

  it('counts a pending session as unpaid', async ({ server, driver }) => {
    await driver.requestSession();

    expect((await inspectPlate(server)).json().isPaid).toBe(false);
  });

  it('counts an ended session as unpaid', async ({ server, driver }) => {
    await driver.startSession();
    advanceMinutes(server, 45);

    expect((await inspectPlate(server)).json().isPaid).toBe(false);
  });

  it('refuses an unknown API key', async ({ server }) => {
    expect((await inspectPlate(server, 'unknown')).statusCode).toBe(401);
  });
});
