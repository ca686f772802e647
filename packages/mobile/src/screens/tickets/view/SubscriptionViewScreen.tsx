import { useTranslation } from 'react-i18next';
import { QueryFallback, StackScreen, Text } from '../../../components';
import type { Valid } from '../../../helpers/entitlements';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSubscriptions } from '../../../hooks/useSubscriptions';
import type { StackScreenProps } from '../../../navigation/params';
import type { Subscription } from '../../../services/generated';
import { RenewalNotice } from '../subscriptions/RenewalNotice';
import { useRenewalState } from '../subscriptions/useRenewalState';
import { EndedTicket } from './EndedTicket';
import { TicketScreenFrame } from './TicketScreenFrame';
import { useKeepAwake } from './useKeepAwake';
import { ValidTicket } from './ValidTicket';

const DATE_PATTERN = 'd MMM yyyy';

export function SubscriptionViewScreen({
  route,
}: StackScreenProps<'SubscriptionView'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { subscriptionId } = route.params;
  const { subscriptions, endedSubscriptions, query } = useSubscriptions();
  const validItem = subscriptions.find(({ id }) => id === subscriptionId);
  const endedItem = endedSubscriptions.find(({ id }) => id === subscriptionId);
  useKeepAwake(validItem !== undefined);

  if (validItem) return <ValidSubscription subscription={validItem} />;

  if (endedItem) {
    const period = {
      from: formatDate(endedItem.periodStart, DATE_PATTERN),
      until: formatDate(endedItem.periodEnd, DATE_PATTERN),
    };
    return (
      <EndedTicket
        title={t('tickets.view.pass')}
        item={endedItem}
        period={period}
      />
    );
  }

  return (
    <StackScreen isModal title={t('tickets.view.pass')}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function ValidSubscription({
  subscription,
}: {
  subscription: Valid<Subscription>;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { renewalState, lastDate, remainingDayCount } =
    useRenewalState(subscription);

  return (
    <TicketScreenFrame
      title={t('tickets.view.pass')}
      orderId={subscription.orderId}
    >
      {(renewalState === 'failed' || renewalState === 'unconfirmed') && (
        <RenewalNotice subscription={subscription} />
      )}
      <ValidTicket
        item={subscription}
        timeLeft={
          <Text variant="timer" align="center">
            {t('tickets.view.dayCount', { count: remainingDayCount })}
          </Text>
        }
        period={{
          from: formatDate(subscription.periodStart, DATE_PATTERN),
          until: formatDate(lastDate, DATE_PATTERN),
        }}
      />
    </TicketScreenFrame>
  );
}
