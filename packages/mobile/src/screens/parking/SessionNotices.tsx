import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { formatPlate } from '../../helpers/plates';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOrderCancellation } from '../../hooks/useOrderCancellation';
import type { ParkingSession } from '../../services/generated';
import { hasRecentlyExpired } from './sessionTime';
import { useStoredSessions } from './useStoredSessions';

function PendingPaymentBanner({ session }: { session: ParkingSession }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useOrderCancellation();

  const { pendingOrderId, plate, status } = session;
  if (!pendingOrderId) return null;

  const purpose = status === 'pending' ? 'start' : 'extension';
  return (
    <Banner
      tone="warning"
      title={t('parking.pending.title')}
      message={t(`parking.pending.${purpose}`, { plate: formatPlate(plate) })}
      action={{
        label: t('parking.pending.cancel'),
        isDisabled: !isOnline || cancellation.isPending,
        onPress: () => cancellation.mutate(pendingOrderId),
      }}
    />
  );
}

/** Warns about each vehicle whose payment is open or whose time has just run out. */
export function SessionNotices() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const sessions = useAppStore('parking', state => state.sessions);
  const expiredSessions = useStoredSessions(hasRecentlyExpired);

  return (
    <>
      {sessions.map(session => (
        <PendingPaymentBanner key={session.id} session={session} />
      ))}
      {expiredSessions.map(({ id, plate, endAt }) => (
        <Banner
          key={id}
          tone="warning"
          message={t('parking.session.ended', {
            plate: formatPlate(plate),
            time: formatTime(endAt),
          })}
        />
      ))}
    </>
  );
}
