import type { OrderRow, RefundRow } from '../../db/tables/payment.js';

export interface Receipt extends Pick<
  OrderRow,
  'type' | 'lines' | 'details' | 'currency' | 'vatPercent' | 'card'
> {
  orderId: string;
  number: string;
  issuedAt: Date;
  seller: { name: string; taxId: string; address: string };
  totalMinor: number;
  /** Included in `totalMinor`. */
  vatMinor: number;
  refunds: Pick<RefundRow, 'id' | 'amountMinor' | 'status' | 'createdAt'>[];
}
