// The contract between the one payment path and the features that sell through it.
import type { Config } from '../../config/config.js';
import type { Transaction } from '../../db/database.js';
import type { OrderRow } from '../../db/tables/payment.js';
import type { PaymentGateway } from '../../integrations/payments/PaymentGateway.js';
import type { ServiceContext } from '../context.js';

export interface PaymentContext extends ServiceContext {
  paymentGateway: PaymentGateway;
}

export interface TransactionScope {
  transaction: Transaction;
  now: Date;
}

export interface OrderScope extends TransactionScope {
  config: Config;
}

/** Each hook runs in the transaction that changes the order, with user and order locked. */
export interface OrderFulfilment {
  /** Delivers a paid order. An `unfulfillable` one is failed, released and refunded. */
  fulfilOrder(
    scope: OrderScope,
    order: OrderRow
  ): Promise<'fulfilled' | 'unfulfillable'>;
  /** Frees what a failed order had reserved. */
  releaseOrder(scope: OrderScope, order: OrderRow): Promise<void>;
  /** Revokes what the operator refunded; `order.refundedMinor` is the new total. */
  applyRefund(scope: TransactionScope, order: OrderRow): Promise<void>;
}
