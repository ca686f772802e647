import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { Language, Localized } from '../../config/language.js';
import {
  DECLINE_REASONS,
  type DeclineReason,
  type PageOptions,
} from '../../integrations/payments/PaymentGateway.js';
import type { Theme } from './account.js';
import type { TicketTables } from './ticket.js';

export const ORDER_TYPES = [
  'ticket',
  'subscription',
  'parking',
  'bike',
] as const;
export const ORDER_STATUSES = [
  'created',
  'paid',
  'failed',
  'refunded',
] as const;
export const ORDER_FAILURE_REASONS = [
  ...DECLINE_REASONS,
  'cancelled',
  'expired',
  'gateway_unavailable',
  'not_fulfilled',
] as const;

export type OrderType = (typeof ORDER_TYPES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type OrderFailureReason = (typeof ORDER_FAILURE_REASONS)[number];
export type RefundReason = 'operator' | 'order_failed' | 'unused_time';

/** Kept for accounting after erasure, so it holds nothing about the rider. */
export interface OrderLine {
  description: Localized<string>;
  quantity: number;
  unitPriceMinor: number;
}

interface PaymentCustomerTable {
  userId: string;
  providerRef: string;
}

interface PaymentMethodTable {
  id: Generated<string>;
  userId: string;
  providerRef: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
  isDefault: boolean;
  createdAt: Date;
}

interface CardSetupTable {
  id: Generated<string>;
  userId: string;
  providerRef: string;
  status: 'pending' | 'succeeded' | 'failed';
  gatewayFormUrl: string;
  language: Language;
  theme: Theme;
  paymentMethodId: string | null;
  failureReason: DeclineReason | null;
  createdAt: Date;
}

/** A card or customer that the gateway has not yet confirmed as deleted. */
interface GatewayDeletionTable {
  id: Generated<string>;
  kind: 'card' | 'customer';
  providerRef: string;
  createdAt: Date;
}

interface OrderTable {
  id: Generated<string>;
  /** Null once the rider is erased. */
  userId: string | null;
  type: OrderType;
  status: OrderStatus;
  amountMinor: number;
  /** What the gateway captured, which a failed order refunds in full. */
  chargedMinor: Generated<number>;
  /** The sum of the order's refunds, pending ones included. */
  refundedMinor: Generated<number>;
  currency: string;
  vatPercent: number;
  lines: JSONColumnType<OrderLine[]>;
  /** Receipt text that is erased with the rider, such as a plate or a period. */
  details: Localized<string> | null;
  idempotencyKey: string | null;
  requestHash: string | null;
  providerRef: string | null;
  /** Set while the order is open. */
  paymentMethodId: string | null;
  card: { brand: string; last4: string } | null;
  /** Set while the order is open, unless it is charged off-session. */
  pageOptions: PageOptions | null;
  challengeUrl: string | null;
  failureReason: OrderFailureReason | null;
  receiptNumber: number | null;
  createdAt: Date;
  expiresAt: Date;
  paidAt: Date | null;
  /** When to ask the gateway next; null once the payment's state there is final. */
  nextCheckAt: Date | null;
}

interface RefundTable {
  id: Generated<string>;
  orderId: string;
  amountMinor: number;
  reason: RefundReason;
  status: 'pending' | 'succeeded';
  /** Both references are set only while the refund is pending. */
  providerRef: string | null;
  paymentRef: string | null;
  createdAt: Date;
  confirmedAt: Date | null;
}

export interface PaymentTables extends TicketTables {
  paymentCustomers: PaymentCustomerTable;
  paymentMethods: PaymentMethodTable;
  cardSetups: CardSetupTable;
  gatewayDeletions: GatewayDeletionTable;
  orders: OrderTable;
  refunds: RefundTable;
}

export type PaymentMethodRow = Selectable<PaymentMethodTable>;
export type CardSetupRow = Selectable<CardSetupTable>;
export type GatewayDeletionRow = Selectable<GatewayDeletionTable>;
export type OrderRow = Selectable<OrderTable>;
export type RefundRow = Selectable<RefundTable>;
