import { randomUUID } from 'node:crypto';
import type {
  CardSetupRequest,
  GatewayCard,
  GatewayCardSetup,
} from '../../src/integrations/payments/PaymentGateway.js';
import type { GatewayEnvironment } from './GatewayEnvironment.js';
import type { CardEntry } from './testCards.js';

interface Setup extends CardSetupRequest {
  state: GatewayCardSetup;
}

export function createFakeCardVault(environment: GatewayEnvironment) {
  const { handleCall, queueEvent, pagesUrl } = environment;
  const customers = new Set<string>();
  const cards = new Map<string, { customerRef: string; last4: string }>();
  const setups = new Map<string, Setup>();

  function restoreCard(customerRef: string, cardRef: string, last4: string) {
    customers.add(customerRef);
    cards.set(cardRef, { customerRef, last4 });
  }

  function storeCard(customerRef: string, entry: CardEntry): GatewayCard {
    const { number, expMonth, expYear } = entry;
    const cardRef = `card_${randomUUID()}`;
    const last4 = number.slice(-4);
    restoreCard(customerRef, cardRef, last4);
    const brand = number.startsWith('4') ? 'visa' : 'mastercard';
    return { cardRef, brand, last4, expMonth, expYear };
  }

  /** Submits the card form. Without `entry`, the bank refuses the card. */
  function completeCardSetup(setupRef: string, entry?: CardEntry): void {
    const setup = setups.get(setupRef);
    if (setup?.state.status !== 'pending') return;
    setup.state = entry
      ? { status: 'succeeded', card: storeCard(setup.customerRef, entry) }
      : { status: 'failed', declineReason: 'card_declined' };
    queueEvent(setup.customerRef, { type: 'card_setup', setupRef });
  }

  return {
    createCustomer: (customerRef: string) =>
      handleCall(customerRef, () => {
        customers.add(customerRef);
      }),
    deleteCustomer: (customerRef: string) =>
      handleCall(customerRef, () => {
        customers.delete(customerRef);
        for (const [cardRef, card] of cards) {
          if (card.customerRef === customerRef) cards.delete(cardRef);
        }
      }),
    createCardSetup: (request: CardSetupRequest) =>
      handleCall(request.customerRef, () => {
        const { setupRef } = request;
        if (!setups.has(setupRef)) {
          setups.set(setupRef, { ...request, state: { status: 'pending' } });
        }
        return { formUrl: `${pagesUrl}/card-setups/${setupRef}` };
      }),
    getCardSetup: (setupRef: string) => {
      const setup = setups.get(setupRef);
      return handleCall(setup?.customerRef, () => setup?.state);
    },
    removeCard: (cardRef: string) =>
      handleCall(cards.get(cardRef)?.customerRef, () => {
        cards.delete(cardRef);
      }),

    storeCard,
    restoreCard,
    completeCardSetup,
    findCard: (cardRef: string) => cards.get(cardRef),
    findSetup: (setupRef: string) => setups.get(setupRef),
    listCardRefs: () => [...cards.keys()],
    listCustomerRefs: () => [...customers],
  };
}

export type FakeCardVault = ReturnType<typeof createFakeCardVault>;
