import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  OfflineBanner,
  TabScreen,
  TextButton,
} from '../../../components';
import { formatPlate } from '../../../helpers/plates';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ParkingSession } from '../../../services/generated';
import { spacing } from '../../../theme';
import { HistoryButton } from '../history/HistoryButton';
import { SessionNotices } from '../SessionNotices';
import { getReminderTimeMs } from '../sessionTime';
import { SESSIONS_QUERY_KEY } from '../useSessionSync';
import { ExtendButton } from './ExtendButton';
import { SessionCard } from './SessionCard';
import { SessionDetails } from './SessionDetails';
import { StopButton } from './StopButton';

interface ActiveSessionViewProps {
  /** The one of `sessions` that is shown. */
  session: ParkingSession;
  sessions: ParkingSession[];
  onSelectSession: (sessionId: string) => void;
}

function SessionSwitcher({
  session,
  sessions,
  onSelectSession,
}: ActiveSessionViewProps) {
  return (
    <View role="radiogroup" style={styles.switcher}>
      {sessions.map(({ id, plate }) => (
        <Chip
          key={id}
          role="radio"
          label={formatPlate(plate)}
          isSelected={id === session.id}
          onPress={() => onSelectSession(id)}
        />
      ))}
    </View>
  );
}

export function ActiveSessionView(props: ActiveSessionViewProps) {
  const { session, sessions } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isLargeText = useIsLargeText();
  const isEndingSoon = useClockValue(
    nowMs => nowMs >= getReminderTimeMs(session)
  );

  return (
    <TabScreen
      title={t('common.tabs.Parking')}
      headerAction={<HistoryButton />}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY })
      }
    >
      <OfflineBanner message={t('parking.session.offline')} />
      <SessionNotices />
      {sessions.length > 1 && <SessionSwitcher {...props} />}
      <SessionCard session={session} isEndingSoon={isEndingSoon} />
      <View
        key={session.id}
        style={[styles.actions, !isLargeText && styles.actionRow]}
      >
        {session.billingMode === 'per_minute' && (
          <StopButton session={session} style={styles.action} />
        )}
        <ExtendButton session={session} style={styles.action} />
      </View>
      <SessionDetails session={session} isEndingSoon={isEndingSoon} />
      <TextButton
        align="center"
        label={t('parking.session.parkAnother')}
        onPress={() => navigation.navigate('ParkAnotherVehicle')}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
  actions: { gap: spacing.m },
  actionRow: { flexDirection: 'row' },
  action: { flexGrow: 1, minWidth: '40%' },
});
