import { useNavigation } from '@react-navigation/native';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, IconTile, Touchable } from '../../../components';
import { CardHeading } from '../../../components/lists/CardHeading';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Subscription } from '../../../services/generated';
import { spacing } from '../../../theme';
import { PRODUCT_ICONS } from '../productIcons';
import { RenewalActions } from './RenewalActions';
import { RenewalNotice } from './RenewalNotice';

export function SubscriptionCard({
  subscription,
}: {
  subscription: Subscription;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, getLocalizedText } = useFormatters();
  const { id, status, periodStart, periodEnd } = subscription;

  const title = getLocalizedText(subscription.productName);
  const period = `${formatDate(periodStart)} – ${formatDate(periodEnd)}`;
  const statusLabel = t(`tickets.status.${status}`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${period}. ${statusLabel}. ${t('tickets.showQr')}`}
        onPress={() =>
          navigation.navigate('SubscriptionView', { subscriptionId: id })
        }
      >
        <CardHeading
          leading={<IconTile icon={PRODUCT_ICONS.subscription} />}
          title={title}
          subtitle={period}
          trailing={
            <>
              <Badge
                tone={status === 'past_due' ? 'warning' : 'success'}
                label={statusLabel}
              />
              <Icon icon={QrCodeIcon} size={26} />
            </>
          }
        />
      </Touchable>
      <RenewalNotice subscription={subscription} />
      <RenewalActions subscription={subscription} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.m } });
