import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../../components';
import { formatCardName } from '../../../helpers/cards';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Subscription } from '../../../services/generated';
import { useRenewalState } from './useRenewalState';

/** Says what happens to the subscription next. */
export function RenewalNotice({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { renewalState, lastDate } = useRenewalState(subscription);
  const { renewalCard, renewalPriceMinor } = subscription;
  const date = formatDate(lastDate);

  if (renewalState === 'failed' || renewalState === 'unconfirmed') {
    return (
      <Banner
        tone="warning"
        message={t(`tickets.renewal.${renewalState}`, { date })}
      />
    );
  }

  if (renewalState === 'scheduled' && !renewalCard) {
    return (
      <Banner
        tone="warning"
        message={t('tickets.renewal.needsCard', { date })}
        action={{
          label: t('wallet.cards.add'),
          onPress: () => navigation.navigate('PaymentMethods'),
        }}
      />
    );
  }

  return (
    <Text variant="caption" color="textSecondary">
      {t(`tickets.renewal.${renewalState}`, {
        date,
        amount: formatMoney(renewalPriceMinor),
        card: renewalCard ? formatCardName(renewalCard) : '',
      })}
    </Text>
  );
}
