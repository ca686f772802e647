// Sends a payment. Until its result is known, every send repeats the same
// Idempotency-Key and body, so the rider is charged at most once.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshPaymentQueries } from '../../hooks/paymentQueries';
import { useServices } from '../../hooks/useServices';
import { convertToApiError, type ApiError } from '../../services/api';
import type { PaymentFields } from '../../services/orders';
import {
  findAttempt,
  removeAttempt,
  saveAttempt,
  type PaymentAttempt,
} from '../../stores/walletStore';
import { generateIdempotencyKey, isFinalRefusal } from './attemptRules';
import type { Purchase } from './Purchase';
import { cacheAttemptOrder } from './useAttemptProgress';

interface Submission {
  attempt: PaymentAttempt;
  isRetry: boolean;
}

export function useOrderSubmission(
  submitOrder: Purchase['submitOrder'],
  onRefused: (error: ApiError) => void
) {
  const { clock, queryClient, stores } = useServices();
  // The mutation's own `isPending` turns true one render after the attempt is stored.
  const [isSending, setIsSending] = useState(false);

  const mutation = useMutation({
    mutationFn: ({ attempt }: Submission) => submitOrder(attempt.fields),
    onSuccess: (order, { attempt }) =>
      cacheAttemptOrder(queryClient, attempt, order),
    onError: (failure, { attempt, isRetry }) => {
      const error = convertToApiError(failure);
      if (!isFinalRefusal(error, isRetry)) return;
      removeAttempt(stores.wallet, attempt);
      void refreshPaymentQueries(queryClient);
      onRefused(error);
    },
  });

  function sendPayment(
    purchaseKey: string,
    payment: Omit<PaymentFields, 'idempotencyKey'>
  ) {
    // Read from the store, not from a render, so that a second tap sees the first.
    const earlierAttempt = findAttempt(stores.wallet.getState(), purchaseKey);
    const sentAtMs = clock.getNowMs();
    const fields = earlierAttempt?.fields ?? {
      ...payment,
      idempotencyKey: generateIdempotencyKey(sentAtMs),
    };
    const attempt = { purchaseKey, fields, sentAtMs, isDismissed: false };
    setIsSending(true);
    saveAttempt(stores.wallet, attempt);
    mutation.mutate(
      { attempt, isRetry: earlierAttempt !== undefined },
      { onSettled: () => setIsSending(false) }
    );
  }

  return { sendPayment, isSending };
}
