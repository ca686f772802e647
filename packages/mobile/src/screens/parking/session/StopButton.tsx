import { StopCircleIcon } from 'phosphor-react-native/src/icons/StopCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  OfflineBanner,
  Row,
  Text,
} from '../../../components';
import { formatPlate } from '../../../helpers/plates';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSignInGate } from '../../../hooks/useSignInGate';
import type { ParkingSession } from '../../../services/generated';
import { spacing } from '../../../theme';
import { calculateStopRefund, countStartedMinutes } from '../pricing';
import { useStopSession } from './useStopSession';

interface StopButtonProps {
  session: ParkingSession;
  style: ViewStyle;
}

function RefundSummary({ session }: { session: ParkingSession }) {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const minutes = useClockValue(nowMs => countStartedMinutes(session, nowMs));
  const refundMinor = calculateStopRefund(session, minutes);

  return (
    <Card style={styles.summary}>
      <Row isSpread accessible>
        <Text>{t('parking.stop.paid')}</Text>
        <Text isTabular>{formatMoney(session.amountMinor)}</Text>
      </Row>
      <Row isSpread accessible>
        <Text>
          {t('parking.stop.used', { duration: formatDuration(minutes) })}
        </Text>
        <Text isTabular>−{formatMoney(session.amountMinor - refundMinor)}</Text>
      </Row>
      <Divider />
      <Row isSpread accessible>
        <Text variant="title">{t('parking.stop.refund')}</Text>
        <Text variant="title" color="success" isTabular>
          {formatMoney(refundMinor)}
        </Text>
      </Row>
    </Card>
  );
}

export function StopButton({ session, style }: StopButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = useSignInGate('parking', () =>
    setIsConfirming(true)
  );
  const stopMutation = useStopSession(session);

  return (
    <>
      <Button
        variant="secondary"
        icon={StopCircleIcon}
        label={t('parking.stop.action')}
        isDisabled={!isOnline}
        onPress={openConfirmation}
        style={style}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('parking.stop.title')}
        message={t('parking.stop.message', {
          plate: formatPlate(session.plate),
        })}
        action={{
          label: t('parking.stop.confirm'),
          isLoading: stopMutation.isPending,
          isDisabled: !isOnline,
          onPress: () => stopMutation.mutate(),
        }}
        cancelLabel={t('parking.stop.cancel')}
        onClose={() => setIsConfirming(false)}
      >
        <RefundSummary session={session} />
        <OfflineBanner />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.m } });
