import type * as Api from '../../../src/services/generated';
import { CARD_FORM_PATH } from '../pages';
import { defineRoute } from '../stubRoute';
import { createCard, type StubState } from '../stubState';

/** A setup has the id of the card that it saves. */
function describeSetup(id: string, host?: string): Api.CardSetup {
  return {
    id,
    status: 'pending',
    formUrl: `http://${host}${CARD_FORM_PATH}`,
    paymentMethodId: null,
    failureReason: null,
  };
}

export function createCardRoutes(state: StubState) {
  return [
    defineRoute<Api.ListPaymentMethodsResponse>('GET /payment-methods', () => ({
      items: state.cards,
    })),
    defineRoute('POST /payment-methods/{id}/default', ({ path }) => {
      for (const card of state.cards) card.isDefault = card.id === path.id;
    }),
    defineRoute('DELETE /payment-methods/{id}', ({ path }) => {
      state.cards = state.cards.filter(({ id }) => id !== path.id);
    }),
    defineRoute<Api.CardSetup>('POST /card-setups', ({ headers }) => {
      const card = createCard(state.cards.length === 0);
      state.cards.push(card);
      return describeSetup(card.id, headers.host);
    }),
    defineRoute<Api.CardSetup>(
      'GET /card-setups/{id}',
      ({ path, headers }) => ({
        ...describeSetup(path.id, headers.host),
        status: 'succeeded',
        paymentMethodId: path.id,
      })
    ),
  ];
}
