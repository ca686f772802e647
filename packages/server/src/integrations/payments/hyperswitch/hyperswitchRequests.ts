// Request bodies for Hyperswitch's POST /payments. They hold no personal data.
import type { CardSetupRequest, PaymentRequest } from '../PaymentGateway.js';

const SAVE_CARD_LABELS = { en: 'Save card', ro: 'Salvează cardul' };
const ACCENT_COLOUR = '#0761E0';

/** A card is saved by a zero-amount payment that the rider completes in a payment link. */
export function buildCardSetupBody(request: CardSetupRequest) {
  return {
    payment_id: request.setupRef,
    customer: { id: request.customerRef },
    amount: 0,
    currency: request.currency,
    payment_type: 'setup_mandate',
    setup_future_usage: 'off_session',
    authentication_type: 'three_ds',
    allowed_payment_method_types: ['credit', 'debit'],
    return_url: request.pageOptions.returnUrl,
    payment_link: true,
    payment_link_config: {
      is_setup_mandate_flow: true,
      display_sdk_only: true,
      enabled_saved_payment_method: false,
      hide_card_nickname_field: true,
      skip_status_screen: true,
      theme: ACCENT_COLOUR,
      payment_button_text: SAVE_CARD_LABELS[request.pageOptions.language],
    },
  };
}

function buildChargeBody(request: PaymentRequest) {
  return {
    payment_id: request.paymentRef,
    customer: { id: request.customerRef },
    amount: request.amountMinor,
    currency: request.currency,
    capture_method: 'automatic',
    confirm: true,
  };
}

export function buildOffSessionBody(request: PaymentRequest) {
  return {
    ...buildChargeBody(request),
    off_session: true,
    recurring_details: { type: 'payment_method_id', data: request.cardRef },
  };
}

export function buildOnSessionBody(
  request: PaymentRequest,
  paymentToken: string
) {
  return {
    ...buildChargeBody(request),
    payment_method: 'card',
    payment_token: paymentToken,
    authentication_type: 'three_ds',
    return_url: request.pageOptions?.returnUrl,
  };
}
