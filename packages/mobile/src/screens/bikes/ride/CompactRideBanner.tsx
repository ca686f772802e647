// The ride in one line, above the tab bar of the other tabs.
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActiveCard,
  Chevron,
  ElapsedTime,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import type { BikeRide } from '../../../services/generated';
import { spacing } from '../../../theme';
import { describeFailure } from '../unlock/describeFailure';
import { RunningCost } from './RunningCost';
import { useTrackedRide } from './useTrackedRide';

function describeRide(t: TFunction, ride: BikeRide): string {
  switch (ride.status) {
    case 'unlocking':
      return t('bikes.unlocking.title');
    case 'riding':
      return t('bikes.bikeName', { bikeId: ride.bikeId });
    case 'ended':
      return t('bikes.summary.finished');
    case 'failed':
      return describeFailure(t, ride).title;
  }
}

export function CompactRideBanner() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const ride = useTrackedRide();
  if (!ride) return null;

  const { status, startedAt, tariff } = ride;
  return (
    <Touchable
      accessibilityHint={t('bikes.ride.bannerHint')}
      onPress={() => openTab('Bikes')}
    >
      <ActiveCard style={styles.banner}>
        <Icon
          icon={BicycleIcon}
          color={status === 'failed' ? 'warning' : 'success'}
        />
        <Row isSpread style={styles.content}>
          <Text variant="label" weight="semibold">
            {describeRide(t, ride)}
          </Text>
          {status === 'riding' && startedAt !== null && (
            <Row gap="m">
              <ElapsedTime startedAt={startedAt} variant="heading" />
              <RunningCost
                tariff={tariff}
                startedAt={startedAt}
                variant="label"
              />
            </Row>
          )}
        </Row>
        <Chevron />
      </ActiveCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingVertical: spacing.m,
    borderRadius: 0,
  },
  content: { flex: 1 },
});
