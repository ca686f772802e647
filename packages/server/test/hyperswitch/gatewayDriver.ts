// Drives any PaymentGateway together with the stand-in that plays the rider and the bank.
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { createHyperswitchGateway } from '../../src/integrations/payments/hyperswitch/hyperswitchGateway.js';
import type {
  PaymentGateway,
  PaymentRequest,
} from '../../src/integrations/payments/PaymentGateway.js';
import { generateProviderRef } from '../../src/integrations/payments/providerRefs.js';
import { createFakeGateway } from '../gateway/fakeGateway.js';
import {
  createCardEntry,
  type CardBehaviour,
  type CardEntry,
} from '../gateway/testCards.js';
import { buildWebhook } from '../gateway/webhookQueue.js';
import { startHyperswitchSimulator, type Webhook } from './simulator.js';

export const PAYMENT_REF = generateProviderRef('payment');
export const SETUP_REF = generateProviderRef('cardSetup');

const CARD_SETUP = {
  setupRef: SETUP_REF,
  customerRef: 'cus_1',
  currency: 'RON',
  pageOptions: {
    returnUrl: 'https://drumo.example/return',
    language: 'ro',
    theme: 'light',
  },
} as const;

export const REFUND = {
  refundRef: 'ref_1',
  paymentRef: PAYMENT_REF,
  amountMinor: 150,
};

interface GatewayControls {
  completeCardSetup: (setupRef: string, entry: CardEntry) => void;
  completeChallenge: (paymentRef: string, result: 'passed' | 'failed') => void;
}

function createDriver(
  gateway: PaymentGateway,
  controls: GatewayControls,
  getLastWebhook: () => Webhook | undefined
) {
  async function startCardSetup() {
    await gateway.createCustomer(CARD_SETUP.customerRef);
    return gateway.createCardSetup(CARD_SETUP);
  }

  /** Saves a card, and returns a request that charges 4.00 RON to it. */
  async function preparePayment(
    behaviour: CardBehaviour
  ): Promise<PaymentRequest> {
    const { setupRef, ...payer } = CARD_SETUP;
    await startCardSetup();
    controls.completeCardSetup(setupRef, createCardEntry(behaviour));
    const setup = await gateway.getCardSetup(setupRef);
    if (setup?.status !== 'succeeded')
      throw new Error(`Card setup has status ${setup?.status}`);
    return {
      ...payer,
      paymentRef: PAYMENT_REF,
      cardRef: setup.card.cardRef,
      amountMinor: 400,
    };
  }

  return {
    gateway,
    startCardSetup,
    preparePayment,
    getLastWebhook,
    completeChallenge: controls.completeChallenge,
    chargeCard: async (behaviour: CardBehaviour) =>
      gateway.createPayment(await preparePayment(behaviour)),
  };
}

export function createFakeDriver() {
  const gateway = createFakeGateway({ pagesUrl: 'https://gateway.example' });
  return createDriver(gateway, gateway, () =>
    gateway.takeEvents().map(buildWebhook).at(-1)
  );
}

export async function createHyperswitchDriver(
  prepareApp?: (app: FastifyInstance) => void
) {
  const webhooks: Webhook[] = [];
  const simulator = await startHyperswitchSimulator({
    onWebhook: webhook => webhooks.push(webhook),
    prepareApp,
  });
  onTestFinished(simulator.stopSimulator);
  const gateway = createHyperswitchGateway(simulator.config);
  return {
    ...createDriver(gateway, simulator, () => webhooks.at(-1)),
    simulator,
    webhooks,
  };
}
