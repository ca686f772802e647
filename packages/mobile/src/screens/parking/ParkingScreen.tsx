import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components';
import type { TabScreenProps } from '../../navigation/params';
import { ParkingForm } from './form/ParkingForm';
import { HistoryButton } from './history/HistoryButton';
import { ActiveSessionView } from './session/ActiveSessionView';
import { isRunning } from './sessionTime';
import { useStoredSessions } from './useStoredSessions';

export function ParkingScreen({
  route,
  navigation,
}: TabScreenProps<'Parking'>) {
  const { t } = useTranslation();
  const sessions = useStoredSessions(isRunning);
  const session =
    sessions.find(({ id }) => id === route.params?.sessionId) ?? sessions[0];

  if (!session) {
    return (
      <ParkingForm
        Layout={TabScreen}
        title={t('common.tabs.Parking')}
        headerAction={<HistoryButton />}
      />
    );
  }
  return (
    <ActiveSessionView
      session={session}
      sessions={sessions}
      onSelectSession={sessionId => navigation.setParams({ sessionId })}
    />
  );
}
