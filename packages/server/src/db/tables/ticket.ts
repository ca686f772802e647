import type { Generated, Selectable } from 'kysely';
import type { Localized } from '../../config/language.js';

export const PRODUCT_KINDS = [
  'single',
  'timed',
  'day',
  'subscription',
] as const;
export const SUBSCRIPTION_STATUSES = [
  'active',
  'past_due',
  'cancelled',
  'expired',
] as const;

export type ProductKind = (typeof PRODUCT_KINDS)[number];
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

interface ProductTable {
  /** Chosen by the operator, and shown to inspectors in the QR code. */
  id: string;
  kind: ProductKind;
  name: Localized<string>;
  description: Localized<string>;
  validityArea: Localized<string>;
  /** GTFS `zone_id` values. */
  fareZones: string[];
  validityMinutes: number | null;
  periodDays: number | null;
  priceMinor: number;
  currency: string;
  active: boolean;
  sortIndex: number;
}

interface TicketTable {
  id: Generated<string>;
  userId: string;
  orderId: string;
  productId: string;
  /** `expired` is not stored: it follows from `validUntil`. */
  status: 'pending' | 'active' | 'refunded';
  priceMinor: number;
  validityMinutes: number;
  purchasedAt: Date;
  validFrom: Date | null;
  validUntil: Date | null;
}

/** Dates are ISO 8601 calendar dates in the city's time zone. */
interface SubscriptionTable {
  id: Generated<string>;
  userId: string;
  productId: string;
  /** `pending` until the first period is paid. */
  status: SubscriptionStatus | 'pending';
  periodDays: number;
  /** The first day of the first period; later periods follow without a gap. */
  startDate: string;
  /** The last paid day. */
  periodEnd: string;
  autoRenew: boolean;
  paymentMethodId: string | null;
  /** The price of the last paid period. */
  priceMinor: number;
  /** A higher price that was mailed to the rider, and the first day it applies. */
  announcedPriceMinor: number | null;
  announcedPriceDate: string | null;
  /** The day of the last automatic renewal attempt. */
  lastAttemptDate: string | null;
  createdAt: Date;
}

interface SubscriptionOrderTable {
  orderId: string;
  subscriptionId: string;
  /** The end of the period that the order paid for; null while it is open. */
  paidUntil: Date | null;
}

export interface TicketTables {
  products: ProductTable;
  tickets: TicketTable;
  subscriptions: SubscriptionTable;
  subscriptionOrders: SubscriptionOrderTable;
}

export type ProductRow = Selectable<ProductTable>;
export type TicketRow = Selectable<TicketTable>;
export type SubscriptionRow = Selectable<SubscriptionTable>;
