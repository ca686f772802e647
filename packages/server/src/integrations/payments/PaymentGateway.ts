// The payment processor as the rest of the server sees it.
import type { Language } from '../../config/language.js';

export const DECLINE_REASONS = [
  'insufficient_funds',
  'card_expired',
  'limit_exceeded',
  'authentication_failed',
  'authentication_required',
  'card_declined',
  'processing_error',
] as const;

export type DeclineReason = (typeof DECLINE_REASONS)[number];

/** How the gateway's pages look, and where they send the rider afterwards. */
export interface PageOptions {
  returnUrl: string;
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

export interface GatewayCard {
  cardRef: string;
  /** The card network in lowercase, such as `visa` or `mastercard`. */
  brand: string;
  last4: string;
  expMonth: number;
  /** Four digits. */
  expYear: number;
}

export interface CardSetupRequest {
  setupRef: string;
  customerRef: string;
  currency: string;
  pageOptions: PageOptions;
}

export type GatewayCardSetup =
  | { status: 'pending' }
  | { status: 'succeeded'; card: GatewayCard }
  | { status: 'failed'; declineReason: DeclineReason };

export interface PaymentRequest {
  paymentRef: string;
  customerRef: string;
  cardRef: string;
  amountMinor: number;
  currency: string;
  /** Absent for an off-session charge, which cannot ask for a challenge. */
  pageOptions?: PageOptions;
}

/** `succeeded`, `failed` and `cancelled` are final. */
export type PaymentState =
  | { status: 'processing' | 'succeeded' | 'cancelled' }
  | { status: 'requires_challenge'; challengeUrl: string }
  | { status: 'failed'; declineReason: DeclineReason };

export type GatewayPayment = PaymentState & {
  paymentRef: string;
  /** Once the payment has succeeded, the amount that was captured. */
  amountMinor: number;
  currency: string;
};

export interface RefundRequest {
  refundRef: string;
  paymentRef: string;
  amountMinor: number;
}

export interface GatewayRefund {
  refundRef: string;
  /** `failed` is final: no money moved, and none will under this `refundRef`. */
  status: 'pending' | 'succeeded' | 'failed';
}

export type GatewayEvent =
  | { type: 'payment'; payment: GatewayPayment }
  | { type: 'refund'; refund: GatewayRefund }
  | { type: 'card_setup'; setupRef: string }
  | { type: 'ignored' };

export type WebhookHeaders = Record<string, string | string[] | undefined>;

/**
 * The caller chooses every reference except `cardRef`, so a repeated `create`
 * call has no second effect and returns the current state. `get` and `cancel`
 * return undefined for an unknown reference; `remove` and `delete` succeed.
 *
 * A decline is a result, not an error. A call that certainly had no effect
 * throws `GatewayUnavailableError`; after any other error its outcome is unknown.
 */
export interface PaymentGateway {
  createCustomer(customerRef: string): Promise<void>;
  /** Also deletes the customer's remaining cards. */
  deleteCustomer(customerRef: string): Promise<void>;

  /** `formUrl` loads only in an iframe of a page at PUBLIC_URL. */
  createCardSetup(request: CardSetupRequest): Promise<{ formUrl: string }>;
  getCardSetup(setupRef: string): Promise<GatewayCardSetup | undefined>;
  removeCard(cardRef: string): Promise<void>;

  createPayment(request: PaymentRequest): Promise<GatewayPayment>;
  getPayment(paymentRef: string): Promise<GatewayPayment | undefined>;
  /** Returns the resulting state, which is unchanged if it is too late to cancel. */
  cancelPayment(paymentRef: string): Promise<GatewayPayment | undefined>;

  createRefund(request: RefundRequest): Promise<GatewayRefund>;
  getRefund(refundRef: string): Promise<GatewayRefund | undefined>;

  /** Throws `InvalidWebhookError` unless `rawBody` has the gateway's signature. */
  parseWebhook(rawBody: Buffer, headers: WebhookHeaders): GatewayEvent;
}
