import { createPublicKey, generateKeyPairSync, verify } from 'node:crypto';
import { describe, expect } from 'vitest';
import { HOUR_MS } from '../../src/helpers/time.js';
import {
  formatTicketCode,
  parseTicketCode,
} from '../../src/services/tickets/ticketCode.js';
import { INSPECTION_API_KEY } from '../support/environment.js';
import { PAYMENT_ENVIRONMENT } from '../support/paymentDependencies.js';
import { completePurchase, MONTHLY_PASS } from '../support/payments.js';
import { it as baseIt } from './fixtures.js';
import { listItems, refundAsOperator } from './salesHelpers.js';

const NEW_KEY = generateKeyPairSync('ed25519')
  .privateKey.export({ format: 'der', type: 'pkcs8' })
  .toString('base64');

const it = baseIt.extend({
  ticket: async ({ server, payer }, provideFixture) => {
    await completePurchase(server, payer);
    await provideFixture((await listItems(payer, '/tickets'))[0]);
  },
});

async function inspectOnline(server, body) {
  const headers = { 'x-api-key': INSPECTION_API_KEY };
  return (await server.guest.post('/inspection/tickets', body, headers)).json();
}

describe('a QR payload', () => {
  it('verifies offline with the published key that it names', async ({
    server,
    ticket,
  }) => {
    const { keys } = (await server.guest.get('/inspection/keys')).json();
    const fields = ticket.qrPayload.split('.');
    const signature = Buffer.from(fields.pop(), 'base64url');
    const key = createPublicKey({
      key: keys.find(({ kid }) => kid === fields[1]),
      format: 'jwk',
    });

    expect(verify(null, Buffer.from(fields.join('.')), key, signature)).toBe(
      true
    );
  });

  it('holds only the ticket id, the product and the validity', ({ ticket }) => {
    const [version, , kind, id, productId, ...rest] =
      ticket.qrPayload.split('.');
    const instants = rest
      .slice(0, -1)
      .map(seconds => new Date(parseInt(seconds, 36) * 1000).toISOString());

    expect([version, kind, productId, ...instants]).toEqual([
      'D1',
      'T',
      'timed-60',
      '2027-01-11T07:00:00.000Z',
      '2027-01-11T08:00:00.000Z',
    ]);
    expect(Buffer.from(id, 'base64url').toString('hex')).toBe(
      ticket.id.replaceAll('-', '')
    );
  });
});

describe('a ticket code', () => {
  it("is the id's first 40 bits", () => {
    expect(formatTicketCode('3b1130d1-7a34-49f6-a6a1-9463830f70b2')).toBe(
      '7C8K-1MBT'
    );
  });

  it('is read in any case, with I or L for 1', () => {
    expect(parseTicketCode('7c8k lmbt').firstId).toBe(
      '3b1130d17a0000000000000000000000'
    );
  });
});

describe('POST /inspection/tickets', () => {
  it('needs an API key', async ({ rider }) => {
    const response = await rider.post('/inspection/tickets', {
      code: '7C8K-1MBT',
    });

    expect(response.statusCode).toBe(401);
  });

  it('describes a valid ticket and nothing of its rider', async ({
    server,
    ticket,
  }) => {
    expect(
      await inspectOnline(server, { qrPayload: ticket.qrPayload })
    ).toEqual({
      isValid: true,
      status: 'active',
      ticket: {
        code: ticket.code,
        productId: 'timed-60',
        productName: { ro: 'Bilet de 60 de minute', en: '60-minute ticket' },
        validFrom: '2027-01-11T07:00:00.000Z',
        validUntil: '2027-01-11T08:00:00.000Z',
      },
    });
  });

  it('shows a refund', async ({ server, ticket }) => {
    await refundAsOperator(server, ticket.orderId);

    expect(
      await inspectOnline(server, { qrPayload: ticket.qrPayload })
    ).toMatchObject({ isValid: false, status: 'refunded' });
  });

  it('finds an expired ticket by its typed code', async ({
    server,
    ticket,
  }) => {
    server.clock.advanceTime(2 * HOUR_MS);

    expect(await inspectOnline(server, { code: ticket.code })).toMatchObject({
      isValid: false,
      status: 'expired',
    });
  });

  it('reports a malformed code as unknown', async ({ server }) => {
    expect(await inspectOnline(server, { code: 'hello' })).toEqual({
      isValid: false,
      status: 'unknown',
    });
  });

  it('rejects an altered payload', async ({ server, ticket }) => {
    const qrPayload = ticket.qrPayload.replace('timed-60', 'day');

    expect(await inspectOnline(server, { qrPayload })).toEqual({
      isValid: false,
      status: 'invalid_signature',
    });
  });

  it('accepts a subscription', async ({ server, payer }) => {
    await completePurchase(server, payer, MONTHLY_PASS);
    const [{ qrPayload }] = await listItems(payer, '/subscriptions');

    expect(await inspectOnline(server, { qrPayload })).toMatchObject({
      isValid: true,
      ticket: { productId: 'pass-30' },
    });
  });

  it('rejects a subscription while its rider awaits erasure', async ({
    server,
    payer,
  }) => {
    await completePurchase(server, payer, MONTHLY_PASS);
    const [{ qrPayload }] = await listItems(payer, '/subscriptions');

    await payer.post('/me/deletion');

    expect(await inspectOnline(server, { qrPayload })).toMatchObject({
      isValid: false,
      status: 'cancelled',
    });
  });

  it.for([
    {
      oldKey: 'listed',
      keys: [NEW_KEY, PAYMENT_ENVIRONMENT.TICKET_SIGNING_KEYS],
      status: 'active',
    },
    { oldKey: 'removed', keys: [NEW_KEY], status: 'invalid_signature' },
  ])(
    'answers $status after a rotation with the old key $oldKey',
    async ({ keys, status }, { startServer, ticket }) => {
      const server = await startServer({
        environment: { TICKET_SIGNING_KEYS: keys.join() },
      });

      expect(
        await inspectOnline(server, { qrPayload: ticket.qrPayload })
      ).toMatchObject({ status });
    }
  );
});
