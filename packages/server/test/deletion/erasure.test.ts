import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { DAY_MS } from '../../src/helpers/time.js';
import { refundOrder } from '../../src/services/fulfilment/refundOrder.js';
import { openSecondSession } from '../account/signInHelpers.js';
import { createDriver, publishZones } from '../parking/support.js';
import { completeRide, it } from '../support/bikes.js';
import {
  completePurchase,
  createPayingRider,
  MONTHLY_PASS,
  settlePayments,
} from '../support/payments.js';
import { createRider, RIDER_PASSWORD } from '../support/riders.js';
import { findColumnsContaining } from '../support/searchDatabase.js';
import {
  createTestTimetable,
  publishTimetable,
} from '../support/testTimetable.js';

const ANA = {
  name: 'Ana Zimbrean',
  phone: '+40722987654',
  plate: 'BV12ZIM',
  pendingEmail: 'zimbrean@example.com',
  idempotencyKey: 'key-of-zimbrean',
};
const DAN = {
  name: 'Dan Vulturescu',
  phone: '+40733111222',
  plate: 'B99VUL',
  pendingEmail: 'vulturescu@example.com',
  idempotencyKey: 'key-of-vulturescu',
};

function refundPartly(server, order) {
  return refundOrder(server.database, {
    reference: order.id,
    amountMinor: 100,
    now: server.clock.getCurrentTime(),
  });
}

/** Uses every feature, then waits until nothing blocks a deletion. */
async function createRiderWithHistory(
  server,
  { name, phone, plate, pendingEmail, idempotencyKey }
) {
  await publishZones(server);
  await publishTimetable(
    server.context,
    createTestTimetable({
      trips: [
        {
          stopTimes: [
            ['A', '09:10'],
            ['B', '09:20'],
          ],
        },
      ],
    })
  );
  const rider = await createDriver(server, plate);
  await rider.patch('/me', { name, phone });
  await rider.post('/me/email', {
    email: pendingEmail,
    currentPassword: RIDER_PASSWORD,
  });
  await rider.post('/favourite-stops', { stopId: 'A' });
  await rider.post('/card-setups', { language: 'en', theme: 'light' });
  await rider.startSession();
  await refundPartly(
    server,
    await completePurchase(server, rider, { idempotencyKey })
  );
  await completePurchase(server, rider, MONTHLY_PASS);
  await completeRide(server, rider);
  server.clock.advanceTime(DAY_MS);
  return rider;
}

async function readTables({ database }) {
  const tables = {};
  for (const { name, schema } of await database.introspection.getTables()) {
    if (schema !== 'public') continue;
    tables[name] = await database
      .selectFrom(name)
      .selectAll()
      .orderBy(sql`1`)
      .execute();
  }
  return tables;
}

async function listUserRows(server, userId) {
  return Object.values(await readTables(server))
    .flat()
    .filter(row => row.userId === userId || row.id === userId);
}

async function readAccounts({ database }) {
  const columns = ['id', 'status', 'amountMinor'];
  return {
    orders: await database
      .selectFrom('orders')
      .select([
        ...columns,
        'chargedMinor',
        'refundedMinor',
        'vatPercent',
        'receiptNumber',
        'lines',
      ])
      .orderBy('id')
      .execute(),
    refunds: await database
      .selectFrom('refunds')
      .select(columns)
      .orderBy('id')
      .execute(),
  };
}

async function runErasure(server, delayMs = 14 * DAY_MS) {
  server.clock.advanceTime(delayMs);
  await server.runScheduledJob('erase_due_users');
  await server.attemptDueJobs();
}

async function eraseRider(server, rider, delayMs?) {
  await rider.post('/me/deletion');
  await runErasure(server, delayMs);
}

describe('erasure', () => {
  it('leaves no trace of the rider in any column of any table', async ({
    server,
  }) => {
    const rider = await createRiderWithHistory(server, ANA);
    await rider.post('/me/deletion');
    await openSecondSession(server, rider.email);
    await server.guest.post('/auth/link', { email: rider.email });
    const tables = await readTables(server);
    const providerRefs = (await listUserRows(server, rider.id)).flatMap(
      row => row.providerRef ?? []
    );

    await runErasure(server);

    // Erasure itself fills and then empties gateway_deletions.
    expect(
      Object.keys(tables).filter(name => tables[name].length === 0)
    ).toEqual(['gateway_deletions']);
    for (const text of [
      rider.id,
      rider.email,
      ...Object.values(ANA),
      ...providerRefs,
    ]) {
      expect(await findColumnsContaining(server.database, text), text).toEqual(
        []
      );
    }
  });

  it('keeps orders, refunds and receipt numbers', async ({ server }) => {
    const rider = await createRiderWithHistory(server, ANA);
    const expectedAccounts = await readAccounts(server);

    await eraseRider(server, rider);

    expect(expectedAccounts.orders).toHaveLength(4);
    expect(await readAccounts(server)).toEqual(expectedAccounts);
  });

  it("does not change another rider's data", async ({ server, rider }) => {
    const otherRider = await createRiderWithHistory(server, DAN);
    const expectedRows = await listUserRows(server, otherRider.id);

    await eraseRider(server, rider);

    expect(await listUserRows(server, otherRider.id)).toEqual(expectedRows);
  });

  it('waits for 14 days', async ({ server, rider }) => {
    await eraseRider(server, rider, 14 * DAY_MS - 1);

    expect(await findColumnsContaining(server.database, rider.email)).toEqual([
      'users.email',
    ]);
  });

  it('deletes the cards and the customer at the gateway', async ({
    server,
    rider,
  }) => {
    await eraseRider(server, rider);

    expect(server.paymentGateway.listCardRefs()).toEqual([]);
    expect(server.paymentGateway.listCustomerRefs()).toEqual([]);
  });

  it('keeps an unpaid ride as an anonymous failed order', async ({
    server,
  }) => {
    const rider = await createPayingRider(server, 'decline');
    await completeRide(server, rider);

    await eraseRider(server, rider);

    expect((await readTables(server)).orders).toMatchObject([
      {
        type: 'bike',
        status: 'failed',
        amountMinor: 400,
        userId: null,
        details: null,
        card: null,
      },
    ]);
  });

  it('lets the address sign up again', async ({ server, rider }) => {
    await eraseRider(server, rider);

    const newRider = await createRider(server, { email: rider.email });

    expect((await newRider.get('/payment-methods')).json().items).toEqual([]);
  });

  it('completes on the next run after its last step failed', async ({
    server,
    rider,
  }) => {
    await sql`create table obstacle (user_id uuid references users)`.execute(
      server.database
    );
    await sql`insert into obstacle values (${rider.id})`.execute(
      server.database
    );
    await eraseRider(server, rider);
    const cardRefsAfterFailure = server.paymentGateway.listCardRefs();
    await sql`drop table obstacle`.execute(server.database);

    await runErasure(server, 0);

    expect(cardRefsAfterFailure).toHaveLength(1);
    expect(await listUserRows(server, rider.id)).toEqual([]);
  });
});

describe('erasure during a gateway outage', () => {
  async function eraseWithPendingRefund(server, rider) {
    const order = await completePurchase(server, rider);
    server.clock.advanceTime(DAY_MS);
    server.paymentGateway.setMode('down');
    await refundPartly(server, order);
    await eraseRider(server, rider);
  }

  it('still erases our own data', async ({ server, rider }) => {
    await eraseWithPendingRefund(server, rider);

    expect(await findColumnsContaining(server.database, rider.id)).toEqual([]);
  });

  it('refunds and deletes the customer afterwards', async ({
    server,
    rider,
  }) => {
    await eraseWithPendingRefund(server, rider);

    server.paymentGateway.setMode('normal');
    await settlePayments(server);

    expect(server.paymentGateway.getBalanceMinor()).toBe(300);
    expect(server.paymentGateway.listCustomerRefs()).toEqual([]);
  });
});
