// The stations as a list, which also serves screen readers in place of the map.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  EmptyState,
  IconButton,
  LocationPrompt,
  OfflineBanner,
  QueryFallback,
  Row,
  Text,
} from '../../../components';
import type { MapPoint } from '../../../device/MapView';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { sizes, spacing } from '../../../theme';
import { UnpaidRideBanner } from '../summary/UnpaidRideBanner';
import { StationRow, type StationListItem } from './StationRow';
import { sortByDistance, sortByName } from './stationRules';
import type { BikeStationsQuery } from './useBikeStations';

interface StationListProps {
  query: BikeStationsQuery;
  position: MapPoint | null;
  onSelectStation: (stationId: string) => void;
}

export function StationList({
  query,
  position,
  onSelectStation,
}: StationListProps) {
  const stations = query.data?.items;
  const items = useMemo((): StationListItem[] => {
    if (!stations) return [];
    return position
      ? sortByDistance(stations, position)
      : sortByName(stations).map(station => ({ station }));
  }, [stations, position]);

  return (
    <BottomSheetFlatList<StationListItem>
      data={items}
      keyExtractor={item => item.station.stationId}
      renderItem={({ item }) => (
        <StationRow
          {...item}
          onPress={() => onSelectStation(item.station.stationId)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <ListHeader
          hasPosition={position !== null}
          hasStations={items.length > 0}
        />
      }
      ListEmptyComponent={
        stations ? (
          <NoStationsState />
        ) : (
          <QueryFallback query={query} isCompact />
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

function ListHeader(props: { hasPosition: boolean; hasStations: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <View style={styles.header}>
      <Row style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {t(
            props.hasPosition ? 'bikes.stations.nearest' : 'bikes.stations.all'
          )}
        </Text>
        {isSignedIn && (
          <IconButton
            icon={ClockCounterClockwiseIcon}
            accessibilityLabel={t('bikes.history.title')}
            onPress={() => navigation.navigate('RideHistory')}
          />
        )}
      </Row>
      <UnpaidRideBanner />
      {props.hasStations && (
        <>
          <OfflineBanner message={t('bikes.stations.offline')} />
          <LocationPrompt message={t('bikes.stations.noLocation')} />
        </>
      )}
    </View>
  );
}

function NoStationsState() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      isCompact
      icon={BicycleIcon}
      title={t('bikes.stations.emptyTitle')}
      message={t('bikes.stations.emptyMessage')}
      action={{
        label: t('bikes.stations.emptyAction'),
        variant: 'soft',
        onPress: () => openTab('Plan'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.l },
  header: { gap: spacing.s },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
