import { z } from 'zod';
import { enqueueJob } from '../../db/jobQueue.js';
import type { OrderRow } from '../../db/tables/payment.js';
import { NotFoundError } from '../../errors/ApiError.js';
import { buildReceiptMail } from '../../views/mails/paymentMails.js';
import type { Receipt } from '../../views/receipts/Receipt.js';
import { renderReceiptPdf } from '../../views/receipts/renderReceiptPdf.js';
import { renderMail } from '../../views/renderMail.js';
import { countAttempt } from '../auth/throttle.js';
import type { ServiceContext } from '../context.js';
import { getOrder, getOrderById } from '../orders/orderQueries.js';
import { formatReceiptNumber } from '../orders/receiptNumbers.js';
import { calculateIncludedVat } from '../orders/vat.js';
import { getUser } from '../users/profile.js';

export const SEND_RECEIPT_JOB = {
  name: 'send_receipt',
  payloadSchema: z.object({ orderId: z.uuid() }),
};

async function buildReceipt(
  { database, config }: ServiceContext,
  order: OrderRow
): Promise<Receipt> {
  if (!order.receiptNumber || !order.paidAt) {
    throw new NotFoundError(
      'not_found',
      `Order ${order.id} has status ${order.status} and no receipt`
    );
  }
  const refunds = await database
    .selectFrom('refunds')
    .select(['id', 'amountMinor', 'status', 'createdAt'])
    .where('orderId', '=', order.id)
    .orderBy('createdAt')
    .execute();
  return {
    orderId: order.id,
    number: formatReceiptNumber(order.receiptNumber),
    type: order.type,
    issuedAt: order.paidAt,
    seller: {
      name: config.SELLER_NAME,
      taxId: config.SELLER_TAX_ID,
      address: config.SELLER_ADDRESS,
    },
    lines: order.lines,
    details: order.details,
    totalMinor: order.amountMinor,
    currency: order.currency,
    vatPercent: order.vatPercent,
    vatMinor: calculateIncludedVat(order.amountMinor, order.vatPercent),
    card: order.card,
    refunds,
  };
}

export async function getReceipt(
  context: ServiceContext,
  userId: string,
  orderId: string
): Promise<Receipt> {
  const order = await getOrder(context.database, userId, orderId);
  return buildReceipt(context, order);
}

export async function requestReceiptMail(
  context: ServiceContext,
  userId: string,
  orderId: string
): Promise<void> {
  await getReceipt(context, userId, orderId);
  await countAttempt(context, 'receipt_mail', userId);
  await enqueueJob(context.database, SEND_RECEIPT_JOB, { orderId });
}

export async function sendReceiptMail(
  context: ServiceContext,
  { orderId }: { orderId: string }
): Promise<void> {
  const { database, config, mailer } = context;
  const order = await getOrderById(database, orderId);
  if (!order.userId) return;

  const { email, language } = await getUser(database, order.userId);
  const receipt = await buildReceipt(context, order);
  const pdf = await renderReceiptPdf(receipt, language, config.CITY_TIME_ZONE);
  await mailer.sendMessage({
    recipient: email,
    ...renderMail(buildReceiptMail(language, receipt)),
    attachments: [
      {
        filename: `${receipt.number}.pdf`,
        contentType: 'application/pdf',
        content: pdf,
      },
    ],
  });
}
