import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Section } from '../../../components';
import { useClockValue } from '../../../hooks/useClockValue';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ParkingSession } from '../../../services/generated';
import { calculateStopRefund, countStartedMinutes } from '../pricing';
import { ReceiptsRow } from '../ReceiptsRow';
import { ReminderRow } from '../reminders/ReminderRow';

interface SessionDetailsProps {
  session: ParkingSession;
  isEndingSoon: boolean;
}

function PaidAmountRow({ session }: { session: ParkingSession }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const refundMinor = useClockValue(nowMs =>
    calculateStopRefund(session, countStartedMinutes(session, nowMs))
  );
  const isRefundable = session.billingMode === 'per_minute' && refundMinor > 0;

  return (
    <ReceiptsRow
      payments={session.payments}
      leading={<IconTile icon={ReceiptIcon} />}
      title={t('parking.session.paid', {
        amount: formatMoney(session.amountMinor),
      })}
      subtitle={
        isRefundable
          ? t('parking.session.refundNow', { amount: formatMoney(refundMinor) })
          : t('parking.session.viewReceipts', {
              count: session.payments.length,
            })
      }
    />
  );
}

export function SessionDetails({ session, isEndingSoon }: SessionDetailsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <Section title={t('parking.session.details')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapPinIcon} />}
          title={`${session.zoneCode} · ${session.zoneName}`}
          subtitle={t(`parking.session.billing.${session.billingMode}`, {
            maximum: formatDuration(session.maxMinutes),
          })}
        />
        <PaidAmountRow session={session} />
        {!isEndingSoon && <ReminderRow session={session} />}
      </ListCard>
    </Section>
  );
}
