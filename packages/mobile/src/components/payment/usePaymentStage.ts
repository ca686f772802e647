import { SECOND_MS } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import type { Order } from '../../services/generated';
import type { PaymentAttempt } from '../../stores/walletStore';

const DELAY_THRESHOLD_MS = 5 * SECOND_MS;

/**
 * - `ready`: nothing was sent.
 * - `processing`: the result is expected in a moment.
 * - `unanswered`: the request got no response, so it may or may not have arrived.
 * - `delayed`: the order exists, and the bank has not answered in the usual time.
 */
export type PaymentStage = 'ready' | 'processing' | 'unanswered' | 'delayed';

export function usePaymentStage(
  attempt: PaymentAttempt | undefined,
  order: Order | null,
  isSending: boolean
): PaymentStage {
  return useClockValue(nowMs => {
    if (!attempt) return 'ready';
    if (isSending) return 'processing';
    if (!order) return 'unanswered';
    const isOverdue = nowMs - attempt.sentAtMs >= DELAY_THRESHOLD_MS;
    return order.status === 'created' && isOverdue ? 'delayed' : 'processing';
  });
}
