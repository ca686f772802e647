// One suite for the production adapter and the fake, so that they cannot drift apart.
import { beforeEach, describe, expect, it } from 'vitest';
import { InvalidWebhookError } from '../../src/integrations/payments/gatewayErrors.js';
import {
  createFakeDriver,
  createHyperswitchDriver,
  PAYMENT_REF,
  REFUND,
  SETUP_REF,
} from './gatewayDriver.js';

describe.for([
  ['the fake gateway', createFakeDriver],
  ['the Hyperswitch gateway', createHyperswitchDriver],
])('%s', ([, createDriver]) => {
  let driver;
  let gateway;

  beforeEach(async () => {
    driver = await createDriver();
    gateway = driver.gateway;
  });

  function parseLastWebhook() {
    const { body, headers } = driver.getLastWebhook();
    return gateway.parseWebhook(Buffer.from(body), headers);
  }

  it('returns the same form for a repeated card setup', async () => {
    const { formUrl } = await driver.startCardSetup();

    expect(formUrl).toMatch(/^https:/);
    expect(await driver.startCardSetup()).toEqual({ formUrl });
  });

  it('keeps a card setup pending until the form is submitted', async () => {
    await driver.startCardSetup();

    expect(await gateway.getCardSetup(SETUP_REF)).toEqual({
      status: 'pending',
    });
  });

  it('describes a saved card', async () => {
    await driver.preparePayment('approve');

    expect((await gateway.getCardSetup(SETUP_REF)).card).toMatchObject({
      brand: 'visa',
      last4: '4242',
      expMonth: 12,
      expYear: 2035,
    });
  });

  it('sends a webhook for a saved card', async () => {
    await driver.preparePayment('approve');

    expect(parseLastWebhook()).toEqual({
      type: 'card_setup',
      setupRef: SETUP_REF,
    });
  });

  it('sends a webhook for a captured payment', async () => {
    await driver.chargeCard('approve');

    expect(parseLastWebhook()).toEqual({
      type: 'payment',
      payment: {
        paymentRef: PAYMENT_REF,
        status: 'succeeded',
        amountMinor: 400,
        currency: 'RON',
      },
    });
  });

  it('refuses a webhook whose body was changed', async () => {
    await driver.chargeCard('approve');
    const { body, headers } = driver.getLastWebhook();

    expect(() =>
      gateway.parseWebhook(Buffer.from(`${body} `), headers)
    ).toThrow(InvalidWebhookError);
  });

  it('keeps the first payment when its reference is repeated', async () => {
    const request = await driver.preparePayment('approve');
    await gateway.createPayment(request);

    const payment = await gateway.createPayment({
      ...request,
      amountMinor: 900,
    });

    expect(payment).toMatchObject({ status: 'succeeded', amountMinor: 400 });
  });

  it('reports a decline with its reason', async () => {
    expect(await driver.chargeCard('decline')).toMatchObject({
      status: 'failed',
      declineReason: 'insufficient_funds',
    });
  });

  it('asks for a challenge', async () => {
    expect(await driver.chargeCard('challenge')).toMatchObject({
      status: 'requires_challenge',
      challengeUrl: expect.stringMatching(/^https:/),
    });
  });

  it.for([
    ['passed', { status: 'succeeded' }],
    ['failed', { status: 'failed', declineReason: 'authentication_failed' }],
  ])('reports a %s challenge', async ([result, expected]) => {
    await driver.chargeCard('challenge');

    driver.completeChallenge(PAYMENT_REF, result);

    expect(await gateway.getPayment(PAYMENT_REF)).toMatchObject(expected);
  });

  it.for([
    ['approve', { status: 'succeeded' }],
    [
      'challenge',
      { status: 'failed', declineReason: 'authentication_required' },
    ],
  ])('charges the %s card off-session', async ([behaviour, expected]) => {
    const request = await driver.preparePayment(behaviour);

    await gateway.createPayment({ ...request, pageOptions: undefined });

    expect(await gateway.getPayment(PAYMENT_REF)).toMatchObject(expected);
  });

  it.for([
    ['challenge', 'cancelled'],
    ['approve', 'succeeded'],
  ])(
    'leaves a cancelled %s payment %s',
    async ([behaviour, expectedStatus]) => {
      await driver.chargeCard(behaviour);

      expect((await gateway.cancelPayment(PAYMENT_REF)).status).toBe(
        expectedStatus
      );
    }
  );

  it('sends a webhook for a refund', async () => {
    await driver.chargeCard('approve');

    await gateway.createRefund(REFUND);

    expect(parseLastWebhook()).toEqual({
      type: 'refund',
      refund: { refundRef: 'ref_1', status: 'succeeded' },
    });
  });

  it('returns the first refund when its reference is repeated', async () => {
    await driver.chargeCard('approve');
    await gateway.createRefund(REFUND);

    expect(await gateway.createRefund(REFUND)).toEqual({
      refundRef: 'ref_1',
      status: 'succeeded',
    });
  });

  it('declines a removed card', async () => {
    const request = await driver.preparePayment('approve');

    await gateway.removeCard(request.cardRef);

    expect((await gateway.createPayment(request)).status).toBe('failed');
  });

  it('declines the card of a customer deleted twice', async () => {
    const request = await driver.preparePayment('approve');

    await gateway.deleteCustomer('cus_1');
    await gateway.deleteCustomer('cus_1');

    expect((await gateway.createPayment(request)).status).toBe('failed');
  });

  it.for([
    'getPayment',
    'cancelPayment',
    'getRefund',
    'getCardSetup',
    'removeCard',
    'deleteCustomer',
  ])('returns undefined from %s for an unknown reference', async operation => {
    expect(await gateway[operation]('unknown')).toBeUndefined();
  });
});
