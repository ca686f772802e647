import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { usePayment } from '../../../components/payment/usePayment';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { Subscription } from '../../../services/generated';
import { renewSubscription } from '../../../services/subscriptions';
import { spacing } from '../../../theme';
import { AutoRenewalButton } from './AutoRenewalButton';

function getNextPeriodEnd({ periodEnd, periodDays }: Subscription): string {
  return formatISO(addDays(parseISO(periodEnd), periodDays), {
    representation: 'date',
  });
}

export function RenewalActions({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDate, getLocalizedText } = useFormatters();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { id, productName, periodEnd, renewalPriceMinor } = subscription;

  const payment = usePayment({
    key: `renewal:${id}:${periodEnd}`,
    type: 'subscription',
    lines: [
      { label: getLocalizedText(productName), amountMinor: renewalPriceMinor },
    ],
    submitOrder: fields => renewSubscription(api, subscription, fields),
    onPaid: () =>
      showToast({ tone: 'success', title: t('tickets.renewal.renewed') }),
  });

  return (
    <View style={styles.actions}>
      <AutoRenewalButton subscription={subscription} style={styles.button} />
      <Button
        isCompact
        variant="soft"
        label={t('tickets.renewal.renew')}
        isDisabled={!isOnline || !subscription.canRenew}
        onPress={payment.openSheet}
        style={styles.button}
      />
      <PaymentSheet
        payment={payment}
        note={t('tickets.renewal.note', {
          date: formatDate(getNextPeriodEnd(subscription)),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
