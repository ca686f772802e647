import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActiveCard,
  ActiveCardHeader,
  Badge,
  Button,
  ElapsedTime,
  Text,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { BikeRide } from '../../../services/generated';
import { spacing } from '../../../theme';
import { IconCaption } from '../IconCaption';
import { DockCaption, type DockCaptionProps } from './DockCaption';
import { RunningCost } from './RunningCost';

interface RideCardProps extends DockCaptionProps {
  ride: BikeRide;
  startedAt: string;
  onEndRide: () => void;
}

export function RideCard({
  ride,
  startedAt,
  onEndRide,
  ...dockProps
}: RideCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  useAnnouncement(t('bikes.ride.badge'));

  return (
    <ActiveCard style={styles.card}>
      <ActiveCardHeader
        icon={BicycleIcon}
        title={t('bikes.bikeName', { bikeId: ride.bikeId })}
        badge={<Badge tone="success" label={t('bikes.ride.badge')} />}
      />
      <View style={!isLargeText && styles.figures}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {t('bikes.ride.time')}
          </Text>
          <ElapsedTime startedAt={startedAt} />
        </View>
        <View accessible style={!isLargeText && styles.cost}>
          <Text variant="caption" color="textSecondary">
            {t('bikes.ride.cost')}
          </Text>
          <RunningCost
            tariff={ride.tariff}
            startedAt={startedAt}
            variant="title"
          />
        </View>
      </View>
      {isOnline ? (
        <DockCaption {...dockProps} />
      ) : (
        <IconCaption icon={WifiSlashIcon} text={t('bikes.ride.offline')} />
      )}
      <Button
        label={t('bikes.ride.end')}
        isDisabled={!isOnline}
        onPress={onEndRide}
      />
    </ActiveCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.m },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  cost: { alignItems: 'flex-end', gap: spacing.xs, paddingBottom: spacing.xs },
});
