import { describe, expect } from 'vitest';
import { completePurchase, purchaseProduct } from '../support/payments.js';
import { it } from './fixtures.js';
import { listItems } from './salesHelpers.js';

describe('a receipt', () => {
  it('shows the seller, lines, VAT and card', async ({ server, payer }) => {
    const order = await completePurchase(server, payer, { quantity: 2 });

    const response = await payer.get(`/orders/${order.id}/receipt`);

    expect(response.json()).toMatchObject({
      number: 'DRM-0000001',
      seller: { name: 'Drumo Mobilitate S.R.L.' },
      lines: [
        {
          description: { en: '60-minute ticket' },
          quantity: 2,
          unitPriceMinor: 400,
        },
      ],
      totalMinor: 800,
      vatPercent: 21,
      vatMinor: 139,
      card: { brand: 'visa', last4: '4242' },
    });
  });

  it('keeps the VAT rate of its order after the setting changes', async ({
    server,
    payer,
    startServer,
  }) => {
    const order = await completePurchase(server, payer);
    const { guest } = await startServer({
      environment: { VAT_PERCENT_TICKET: '11' },
    });

    const response = await guest.get(
      `/orders/${order.id}/receipt`,
      undefined,
      payer.headers
    );

    expect((await guest.get('/vat-rates')).json().ticket).toBe(11);
    expect(response.json().vatPercent).toBe(21);
  });

  it('does not exist for an unpaid order', async ({ payer }) => {
    const order = (await purchaseProduct(payer)).json();

    const response = await payer.get(`/orders/${order.id}/receipt`);

    expect(response.statusCode).toBe(404);
  });

  it('is numbered in sequence, skipping no number for a failed order', async ({
    server,
    payer,
  }) => {
    for (const mode of ['normal', 'down', 'normal']) {
      server.clock.advanceTime(1);
      server.paymentGateway.setMode(mode);
      await completePurchase(server, payer);
    }

    const orders = await listItems(payer, '/orders?hasReceipt=true');

    expect(orders.map(order => order.receiptNumber)).toEqual([
      'DRM-0000002',
      'DRM-0000001',
    ]);
  });

  it("is mailed as a PDF in the rider's language", async ({
    server,
    payer,
  }) => {
    const order = await completePurchase(server, payer);
    await payer.patch('/me', { language: 'ro' });

    await payer.post(`/orders/${order.id}/receipt/email`);
    await server.runDueJobs();

    const [message] = server.mailer.messages;
    expect(message).toMatchObject({
      recipient: payer.email,
      subject: 'Chitanța ta DRM-0000001',
      attachments: [{ filename: 'DRM-0000001.pdf' }],
    });
    const pdfSource = message.attachments[0].content.toString('latin1');
    expect(pdfSource).toContain('/Lang (ro)');
    expect(pdfSource).toContain('/FontFile2');
  });
});
