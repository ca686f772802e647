import { useNavigation } from '@react-navigation/native';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { HourglassLowIcon } from 'phosphor-react-native/src/icons/HourglassLow';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, OfflineBanner } from '../../../components';
import { getEndedStatus } from '../../../helpers/entitlements';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Subscription, Ticket } from '../../../services/generated';
import { createStylesHook } from '../../../theme';
import { BandLabel } from './BandLabel';
import { TicketFrame, type ValidityPeriod } from './TicketFrame';
import { TicketScreenFrame } from './TicketScreenFrame';

interface EndedTicketProps {
  title: string;
  item: Ticket | Subscription;
  period?: ValidityPeriod;
}

/** The screen of a ticket or subscription that is no longer valid. It has no QR code. */
export function EndedTicket({ title, item, period }: EndedTicketProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const status = getEndedStatus(item);

  const band = (
    <View style={styles.band}>
      <BandLabel
        icon={XCircleIcon}
        label={t('tickets.view.notValid')}
        color="textSecondary"
      />
    </View>
  );
  const footer = (
    <Button
      label={t('tickets.buyAgain')}
      isDisabled={!isOnline}
      onPress={() =>
        navigation.navigate('TicketPurchase', { productId: item.productId })
      }
    />
  );

  return (
    <TicketScreenFrame title={title} orderId={item.orderId} footer={footer}>
      <OfflineBanner message={t('tickets.purchase.offline')} />
      <TicketFrame item={item} band={band} period={period}>
        <View style={styles.reason}>
          <EmptyState
            isCompact
            tone="muted"
            icon={status === 'refunded' ? ArrowUUpLeftIcon : HourglassLowIcon}
            title={t(`tickets.status.${status}`)}
            message={t(`tickets.view.ended.${status}`)}
          />
        </View>
      </TicketFrame>
    </TicketScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  band: { backgroundColor: colors.surfaceMuted },
  reason: { alignSelf: 'stretch' },
}));
