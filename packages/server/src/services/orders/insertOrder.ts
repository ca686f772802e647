import type { Insertable } from 'kysely';
import type { Localized } from '../../config/language.js';
import { CURRENCY } from '../../config/paymentConfig.js';
import { getFirstRow, prepareQuery } from '../../db/preparedQueries.js';
import type { Schema } from '../../db/schema.js';
import type {
  OrderLine,
  OrderRow,
  OrderType,
  PaymentMethodRow,
} from '../../db/tables/payment.js';
import { addMilliseconds } from '../../helpers/time.js';
import type { PageOptions } from '../../integrations/payments/PaymentGateway.js';
import { generateProviderRef } from '../../integrations/payments/providerRefs.js';
import type { OrderScope } from './OrderFulfilment.js';
import { getNextCheckTime, ORDER_LIFETIME_MS } from './orderTiming.js';
import { getVatRates } from './vat.js';

export interface OrderContent {
  type: OrderType;
  lines: OrderLine[];
  /** Receipt text that is erased with the rider, such as a plate or a period. */
  details?: Localized<string>;
}

interface Payer {
  userId: string;
  card: PaymentMethodRow | undefined;
  idempotencyKey?: string;
  requestHash?: string;
  pageOptions?: PageOptions;
}

export function calculateTotal(lines: OrderLine[]): number {
  return lines.reduce(
    (totalMinor, line) => totalMinor + line.quantity * line.unitPriceMinor,
    0
  );
}

const insertOrderRow = prepareQuery<
  Omit<Insertable<Schema['orders']>, 'status' | 'currency'>
>()((database, bindValue) =>
  database
    .insertInto('orders')
    .values({
      userId: bindValue('userId'),
      type: bindValue('type'),
      status: 'created',
      amountMinor: bindValue('amountMinor'),
      currency: CURRENCY,
      vatPercent: bindValue('vatPercent'),
      lines: bindValue('lines'),
      details: bindValue('details'),
      idempotencyKey: bindValue('idempotencyKey'),
      requestHash: bindValue('requestHash'),
      providerRef: bindValue('providerRef'),
      paymentMethodId: bindValue('paymentMethodId'),
      card: bindValue('card'),
      pageOptions: bindValue('pageOptions'),
      createdAt: bindValue('createdAt'),
      expiresAt: bindValue('expiresAt'),
      nextCheckAt: bindValue('nextCheckAt'),
    })
    .returningAll()
);

export async function insertOrder(
  { transaction, now, config }: OrderScope,
  { type, lines, details }: OrderContent,
  { card, ...payer }: Payer
): Promise<OrderRow> {
  const rows = await insertOrderRow(transaction, {
    ...payer,
    type,
    amountMinor: calculateTotal(lines),
    vatPercent: getVatRates(config)[type],
    lines: JSON.stringify(lines),
    details,
    providerRef: generateProviderRef('payment'),
    paymentMethodId: card?.id,
    card: card && { brand: card.brand, last4: card.last4 },
    createdAt: now,
    expiresAt: addMilliseconds(now, ORDER_LIFETIME_MS),
    nextCheckAt: getNextCheckTime(now),
  });
  return getFirstRow(rows);
}
