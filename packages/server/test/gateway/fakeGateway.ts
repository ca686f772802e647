// An in-memory PaymentGateway, with controls that play the rider, the bank and the network.
import type { PaymentGateway } from '../../src/integrations/payments/PaymentGateway.js';
import { createFakeCardVault } from './fakeCardVault.js';
import { createFakePayments } from './fakePayments.js';
import { createFakeRefunds, sumAmounts } from './fakeRefunds.js';
import { createFaultModes, type GatewayMode } from './faultModes.js';
import { createWebhookQueue, parseWebhook } from './webhookQueue.js';

interface FakeGatewayOptions {
  /** Where `registerGatewayPages` is mounted. */
  pagesUrl: string;
  /** Called after an event is queued. */
  onEvent?: () => void;
}

export function createFakeGateway({ pagesUrl, onEvent }: FakeGatewayOptions) {
  const modes = createFaultModes();
  const { queueEvent, takeEvents } = createWebhookQueue(modes, onEvent);
  const environment = { ...modes, pagesUrl, queueEvent };
  const vault = createFakeCardVault(environment);
  const payments = createFakePayments(environment, vault);
  const refunds = createFakeRefunds(environment, payments);
  const gateway = {
    ...vault,
    ...payments,
    ...refunds,
    parseWebhook,
  } satisfies PaymentGateway;

  return {
    ...gateway,
    takeEvents,
    getMode: modes.getMode,
    /** Without `customerRef`, sets the mode of every customer who has none. */
    setMode(mode: GatewayMode, customerRef?: string) {
      modes.setMode(mode, customerRef);
      payments.resumeHeldPayments();
    },
    /** Returns charges less refunds. */
    getBalanceMinor: () =>
      sumAmounts(payments.listCharges()) - sumAmounts(refunds.listRefunds()),
  };
}

export type FakeGateway = ReturnType<typeof createFakeGateway>;
