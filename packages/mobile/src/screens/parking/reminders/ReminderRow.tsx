import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { ParkingSession } from '../../../services/generated';
import { getReminderTimeMs } from '../sessionTime';

export function ReminderRow({ session }: { session: ParkingSession }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { links, notifications } = useServices().device;
  const { showErrorToast } = useToast();
  const status = useAppStore('parking', state => state.reminderStatus);

  const time = formatTime(getReminderTimeMs(session));
  const openSettings = {
    scheduled: undefined,
    failed: undefined,
    inexact: notifications.openExactAlarmSettings,
    denied: links.openSettings,
  }[status];

  return (
    <ListRow
      leading={
        <IconTile
          icon={BellIcon}
          tone={status === 'scheduled' ? 'neutral' : 'warning'}
        />
      }
      title={t(`parking.reminder.${status}.title`, { time })}
      subtitle={t(`parking.reminder.${status}.hint`, { time })}
      onPress={
        openSettings && (() => void openSettings().catch(showErrorToast))
      }
    />
  );
}
