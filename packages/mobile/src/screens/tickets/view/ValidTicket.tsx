import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import type { Valid } from '../../../helpers/entitlements';
import type { Subscription, Ticket } from '../../../services/generated';
import { spacing } from '../../../theme';
import { QrCode } from '../QrCode';
import { TicketFrame, type ValidityPeriod } from './TicketFrame';
import { ValidityBand } from './ValidityBand';

// The QR code's largest share of the window that leaves the countdown in view.
const QR_WIDTH_FRACTION = 0.72;
const QR_HEIGHT_FRACTION = 0.345;

interface ValidTicketProps {
  item: Valid<Ticket | Subscription>;
  timeLeft: ReactNode;
  period: ValidityPeriod;
}

export function ValidTicket({ item, timeLeft, period }: ValidTicketProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.floor(
    Math.min(width * QR_WIDTH_FRACTION, height * QR_HEIGHT_FRACTION)
  );

  return (
    <>
      <TicketFrame
        item={item}
        band={<ValidityBand />}
        timeLeft={timeLeft}
        period={period}
      >
        <View
          accessible
          role="img"
          aria-label={t('tickets.view.qrCode', { code: item.code })}
        >
          <QrCode payload={item.qrPayload} size={qrSize} />
        </View>
      </TicketFrame>
      <Row style={styles.note}>
        <Icon icon={CloudCheckIcon} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noteText}>
          {t('tickets.view.worksOffline')}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center', paddingHorizontal: spacing.s },
  noteText: { flexShrink: 1 },
});
