import { useFocusEffect } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SegmentedControl, TabScreen } from '../../components';
import { useActiveTickets } from '../../hooks/useActiveTickets';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useSubscriptions } from '../../hooks/useSubscriptions';
import type { TabScreenProps } from '../../navigation/params';
import { spacing } from '../../theme';
import { ActiveSegment } from './active/ActiveSegment';
import { HistorySegment } from './history/HistorySegment';

const SEGMENTS = ['active', 'history'] as const;

/** Selects Active again whenever `activeCount` grows, so a new ticket is in view. */
function useSegment(activeCount: number) {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('active');
  const [previousCount, setPreviousCount] = useState(activeCount);
  if (activeCount !== previousCount) {
    setPreviousCount(activeCount);
    if (activeCount > previousCount) setSegment('active');
  }
  return { segment, setSegment };
}

/** The tab stays mounted, so returning to it would not show a refund or a renewal. */
function useRefreshOnFocus() {
  const { queryClient } = useServices();
  useFocusEffect(
    useCallback(() => {
      for (const queryKey of [['tickets'], ['subscriptions']]) {
        void queryClient.invalidateQueries(
          { queryKey },
          { cancelRefetch: false }
        );
      }
    }, [queryClient])
  );
}

export function TicketsScreen({ navigation }: TabScreenProps<'Tickets'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { tickets, pendingTickets } = useActiveTickets();
  const { subscriptions } = useSubscriptions();
  const activeCount =
    tickets.length + pendingTickets.length + subscriptions.length;
  const { segment, setSegment } = useSegment(activeCount);
  useRefreshOnFocus();

  const footer = segment === 'active' && activeCount > 0 && (
    <Button
      icon={PlusIcon}
      label={t('tickets.buy')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('TicketPurchase')}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.Tickets')}
      isScrollable={false}
      footer={footer}
    >
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`tickets.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'active' ? (
        <ActiveSegment isEmpty={activeCount === 0} />
      ) : (
        <HistorySegment />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.s,
    paddingHorizontal: spacing.screen,
  },
});
