import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Subscription } from '../../../services/generated';

/** `unconfirmed`: the renewal date passed while the phone was offline. */
type RenewalState =
  'scheduled' | 'cancelled' | 'pending' | 'failed' | 'unconfirmed';

function getRenewalState(
  subscription: Subscription,
  isInGracePeriod: boolean
): RenewalState {
  if (subscription.pendingOrderId !== null) return 'pending';
  if (!subscription.autoRenew) return 'cancelled';
  if (subscription.status === 'past_due') return 'failed';
  return isInGracePeriod ? 'unconfirmed' : 'scheduled';
}

export function useRenewalState(subscription: Subscription) {
  const { getCityDate } = useFormatters();
  const today = useClockValue(getCityDate);
  const { status, periodEnd, graceEnd } = subscription;
  const isInGracePeriod = today > periodEnd;
  const lastDate =
    isInGracePeriod || status === 'past_due' ? graceEnd : periodEnd;

  return {
    renewalState: getRenewalState(subscription, isInGracePeriod),
    isInGracePeriod,
    /** The last day that the rider can count on. */
    lastDate,
    remainingDayCount:
      differenceInCalendarDays(parseISO(lastDate), parseISO(today)) + 1,
  };
}
