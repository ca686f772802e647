import { useMemo } from 'react';
import { SECOND_MS } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../services/generated';
import type { PaymentAttempt } from '../../stores/walletStore';

const DELAY_THRESHOLD_MS = 5 * SECOND_MS;

/**
 * - `ready`: nothing was sent.
 * - `processing`: the result is expected in a moment.
 * - `unanswered`: the request got no response, so it may or may not have arrived.
 * - `delayed`: the order exists, and the bank has not answered in the usual time.
 */
type PaymentStage = 'ready' | 'processing' | 'unanswered' | 'delayed';

export function usePaymentStage(
  attempt: PaymentAttempt | undefined,
  order: Order | null,
  isSending: boolean
): PaymentStage {
  const { clock } = useServices();
  // The time that the rider spends on a challenge is not the bank's delay.
  const isWaiting = order?.status === 'created' && order.challengeUrl === null;
  const deadlineMs = useMemo(
    () => (isWaiting ? clock.getNowMs() + DELAY_THRESHOLD_MS : Infinity),
    [clock, isWaiting]
  );

  return useClockValue(nowMs => {
    if (!attempt) return 'ready';
    if (isSending) return 'processing';
    if (!order) return 'unanswered';
    return nowMs >= deadlineMs ? 'delayed' : 'processing';
  });
}
