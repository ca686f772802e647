// The Departures tab while nothing is typed: favourites, then nearby stops.
import { useQueryClient } from '@tanstack/react-query';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  LocationPrompt,
  QueryFallback,
  SectionLabel,
} from '../../components';
import type { Coordinates } from '../../services/generated';
import { spacing } from '../../theme';
import { DEPARTURES_QUERY_KEY } from './board/useDepartureBoard';
import { FavouriteSection } from './favourites/FavouriteSection';
import { FavouritesHint } from './favourites/FavouritesHint';
import { FAVOURITES_QUERY_KEY } from './favourites/useFavourites';
import { StopList } from './stops/StopList';
import { StopRowsSkeleton } from './stops/StopRow';
import { STOPS_QUERY_KEY, useStops } from './stops/useStops';

const QUERY_KEYS = [
  FAVOURITES_QUERY_KEY,
  DEPARTURES_QUERY_KEY,
  STOPS_QUERY_KEY,
];

interface StopOverviewProps {
  position: Coordinates | null;
  isLocating: boolean;
}

function NearbyPlaceholder({ query }: { query: ReturnType<typeof useStops> }) {
  const { t } = useTranslation();
  if (query.data?.length !== 0) {
    return (
      <QueryFallback query={query} skeleton={<StopRowsSkeleton />} isCompact />
    );
  }
  return (
    <EmptyState
      icon={SignpostIcon}
      title={t('departures.nearby.emptyTitle')}
      message={t('departures.nearby.emptyMessage')}
      isCompact
    />
  );
}

export function StopOverview({ position, isLocating }: StopOverviewProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useStops(position);
  const hasNearbySection = position !== null || isLocating;

  function refreshQueries() {
    return Promise.all(
      QUERY_KEYS.map(queryKey => queryClient.invalidateQueries({ queryKey }))
    );
  }

  return (
    <StopList
      stops={position ? query.data : undefined}
      position={position}
      onRefresh={refreshQueries}
      header={
        <View style={styles.header}>
          <FavouriteSection position={position} />
          {hasNearbySection && (
            <SectionLabel title={t('departures.nearby.title')} />
          )}
          <LocationPrompt message={t('departures.nearby.withoutLocation')} />
        </View>
      }
      placeholder={
        hasNearbySection ? (
          <NearbyPlaceholder query={query} />
        ) : (
          <FavouritesHint />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.m, paddingTop: spacing.xs },
});
