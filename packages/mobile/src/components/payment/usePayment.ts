// The state of the payment sheet for one purchase: tickets, a renewal, parking or a ride.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPreferredCard } from '../../helpers/cards';
import { useAppStore } from '../../hooks/useAppStore';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode, type ApiError } from '../../services/api';
import type { Order } from '../../services/generated';
import { findAttempt } from '../../stores/walletStore';
import { describePaymentResult } from './describePaymentResult';
import type { Purchase } from './Purchase';
import { useAttemptProgress } from './useAttemptProgress';
import { useOrderSubmission } from './useOrderSubmission';
import { usePaymentStage } from './usePaymentStage';
import { useSheetSteps } from './useSheetSteps';

export type Payment = ReturnType<typeof usePayment>;

/** After `price_changed`, the server's amount replaces the sum of the lines. */
function calculateTotal({ lines }: Purchase, refusal: ApiError | null): number {
  const newAmountMinor = refusal?.problem.amountMinor;
  if (typeof newAmountMinor === 'number') return newAmountMinor;
  return lines.reduce((sum, line) => sum + line.amountMinor, 0);
}

export function usePayment(purchase: Purchase) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  const sheet = useSheetSteps(purchase.key);
  const cardsQuery = usePaymentMethods();
  const attempt = useAppStore('wallet', state =>
    findAttempt(state, sheet.openPurchaseKey)
  );

  function handleRefusal(error: ApiError) {
    if (hasErrorCode(error, 'price_changed', 'sales_unavailable'))
      return setRefusal(error);
    showErrorToast(error);
    if (hasErrorCode(error, 'card_expired', 'rate_limited')) return;
    sheet.closeSheet();
    purchase.onRefused?.(error);
  }

  function handleResult(order: Order | null) {
    if (order?.status !== 'paid')
      return showToast(describePaymentResult(t, order));
    sheet.closeSheet();
    purchase.onPaid?.(order);
  }

  const { sendPayment, isSending } = useOrderSubmission(
    purchase.submitOrder,
    handleRefusal
  );
  const progress = useAttemptProgress(
    isSending ? undefined : attempt,
    handleResult
  );
  const stage = usePaymentStage(attempt, progress.order, isSending);
  const card = findPreferredCard(
    cardsQuery.data,
    attempt?.fields.paymentMethodId ?? selectedCardId
  );
  const totalMinor =
    attempt?.fields.expectedAmountMinor ?? calculateTotal(purchase, refusal);

  const signInReason =
    purchase.type === 'subscription' ? 'ticket' : purchase.type;
  const openSheet = useSignInGate(signInReason, () => {
    setRefusal(null);
    sheet.openAtStep('summary');
  });

  function selectCard(paymentMethodId: string) {
    setSelectedCardId(paymentMethodId);
    sheet.popCardSteps();
  }

  function submitPayment() {
    if (!card || sheet.openPurchaseKey === null) return;
    setRefusal(null);
    sendPayment(sheet.openPurchaseKey, {
      paymentMethodId: card.id,
      expectedAmountMinor: totalMinor,
    });
  }

  return {
    isOpen: sheet.step !== undefined,
    purchase,
    totalMinor,
    card,
    cardsQuery,
    stage,
    refusal,
    sheet,
    progress,
    openSheet,
    selectCard,
    submitPayment,
  };
}
