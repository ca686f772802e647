import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  ActiveCard,
  ActiveCardHeader,
  Badge,
  Row,
  Text,
  TimeLeftBar,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { BikeRide } from '../../../services/generated';
import { activeCardTheme, spacing } from '../../../theme';

export function UnlockingCard({ ride }: { ride: BikeRide }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useAnnouncement(t('bikes.unlocking.title'));

  return (
    <ActiveCard>
      <ActiveCardHeader
        icon={BicycleIcon}
        title={t('bikes.bikeName', { bikeId: ride.bikeId })}
        badge={<Badge tone="warning" label={t('bikes.unlocking.badge')} />}
      />
      <Row gap="l">
        <View style={styles.texts}>
          <Text variant="title">{t('bikes.unlocking.title')}</Text>
          <Text variant="label" color="textSecondary">
            {t(
              isOnline ? 'bikes.unlocking.message' : 'bikes.unlocking.offline'
            )}
          </Text>
        </View>
        <ActivityIndicator
          size="large"
          color={activeCardTheme.colors.textPrimary}
        />
      </Row>
      <TimeLeftBar
        startsAt={ride.requestedAt}
        endsAt={ride.unlockDeadline}
        color="warning"
      />
    </ActiveCard>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xs } });
