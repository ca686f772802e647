import type { ApiError } from '../../services/api';
import type { Order, OrderType } from '../../services/generated';
import type { PaymentFields } from '../../services/orders';

export interface SummaryLine {
  label: string;
  /** Shown in small text below the label. */
  detail?: string;
  amountMinor: number;
}

/** What a feature tells the payment sheet about the thing being bought. */
export interface Purchase {
  /** Equal keys mean equal requests. An unanswered attempt is resumed by its key. */
  key: string;
  /** Selects the VAT rate. */
  type: OrderType;
  lines: SummaryLine[];
  submitOrder: (fields: PaymentFields) => Promise<Order>;
  /**
   * Runs after the payment queries were refetched. It does not run when the
   * payment completes with the sheet closed.
   */
  onPaid?: (order: Order) => void;
  /** Runs when the server refuses the purchase itself. The reason is already shown. */
  onRefused?: (error: ApiError) => void;
}
