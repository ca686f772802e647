import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/helpers/time.js';
import { completePurchase } from '../support/payments.js';
import { it } from './fixtures.js';
import { listItems } from './salesHelpers.js';

async function purchaseThirtyTickets(server, payer) {
  for (const quantity of [10, 10, 10]) {
    await completePurchase(server, payer, { quantity });
  }
}

describe('GET /tickets', () => {
  it('lists a ticket as active at the instant of validUntil', async ({
    server,
    payer,
  }) => {
    await completePurchase(server, payer);

    server.clock.advanceTime(HOUR_MS);

    expect(await listItems(payer, '/tickets?segment=active')).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('moves it to History, without its QR code, after validUntil', async ({
    server,
    payer,
  }) => {
    await completePurchase(server, payer);

    server.clock.advanceTime(HOUR_MS + 1);

    expect(await listItems(payer, '/tickets?segment=active')).toEqual([]);
    expect(await listItems(payer, '/tickets?segment=history')).toMatchObject([
      { status: 'expired', qrPayload: null },
    ]);
  });

  it('returns all active tickets in one response', async ({
    server,
    payer,
  }) => {
    await purchaseThirtyTickets(server, payer);

    expect(await listItems(payer, '/tickets?segment=active')).toHaveLength(30);
  });

  it('pages History without losing tickets of the same instant', async ({
    server,
    payer,
  }) => {
    await purchaseThirtyTickets(server, payer);
    server.clock.advanceTime(DAY_MS);

    const first = (await payer.get('/tickets?segment=history')).json();
    const second = (
      await payer.get(`/tickets?segment=history&cursor=${first.nextCursor}`)
    ).json();

    const ids = [...first.items, ...second.items].map(ticket => ticket.id);
    expect([ids.length, new Set(ids).size]).toEqual([30, 30]);
    expect(second.nextCursor).toBeUndefined();
  });

  it('refuses a malformed cursor', async ({ rider }) => {
    const response = await rider.get('/tickets?cursor=12_abc');

    expect(response.statusCode).toBe(400);
  });
});
