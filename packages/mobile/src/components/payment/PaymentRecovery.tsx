// Settles the attempts that no open sheet follows: those whose sheet was
// closed, and those that were in progress when the app was stopped.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshPaymentQueries } from '../../hooks/paymentQueries';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Order } from '../../services/generated';
import type { PaymentAttempt } from '../../stores/walletStore';
import { Sheet } from '../overlays/Sheet';
import { describePaymentResult } from './describePaymentResult';
import { HostedPage } from './HostedPage';
import { useAttemptProgress } from './useAttemptProgress';

interface PaymentRecoveryProps {
  /** Called when an attempt from before this launch turns out to be paid. */
  onRecovered: (order: Order) => void;
}

interface AttemptMonitorProps {
  attempt: PaymentAttempt;
  onPaid?: (order: Order) => void;
}

export function PaymentRecovery({ onRecovered }: PaymentRecoveryProps) {
  const { attempts, openPurchaseKey } = useAppStore('wallet', state => state);
  const [attemptsAtLaunch] = useState(attempts);
  if (!useIsSignedIn()) return null;

  return attempts
    .filter(attempt => attempt.purchaseKey !== openPurchaseKey)
    .map(attempt => (
      <AttemptMonitor
        key={attempt.fields.idempotencyKey}
        attempt={attempt}
        onPaid={attemptsAtLaunch.includes(attempt) ? onRecovered : undefined}
      />
    ));
}

function AttemptMonitor({ attempt, onPaid }: AttemptMonitorProps) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const { showToast } = useToast();
  const { order, challengeUrl, cancelPayment } = useAttemptProgress(
    attempt,
    result => {
      showToast(describePaymentResult(t, result));
      if (result?.status === 'paid') onPaid?.(result);
    }
  );

  // The screens behind the closed sheet show what the open order holds as pending.
  const isOrderOpen = order?.status === 'created';
  useEffect(() => {
    if (isOrderOpen) void refreshPaymentQueries(queryClient);
  }, [isOrderOpen, queryClient]);

  const title = t('wallet.payment.challenge');
  return (
    <Sheet
      isFullHeight
      title={title}
      isOpen={challengeUrl !== null && !attempt.isDismissed}
      onClose={cancelPayment}
    >
      {challengeUrl !== null && <HostedPage url={challengeUrl} title={title} />}
    </Sheet>
  );
}
