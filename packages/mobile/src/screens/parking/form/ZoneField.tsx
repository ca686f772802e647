import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  IconTile,
  ListRow,
  LocationPrompt,
  Section,
  Sheet,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { describeError } from '../../../i18n/describeError';
import type { LocationState } from '../../../services/createLocationTracker';
import { spacing } from '../../../theme';
import type { ZoneQuery } from './useZoneQuery';
import { ZONE_MAP_HEIGHT, ZoneMap } from './ZoneMap';
import { ZoneRow } from './ZoneRow';
import { ZoneSearch } from './ZoneSearch';

interface ZoneCardProps {
  query: ZoneQuery;
  location: LocationState;
  onPress: () => void;
}

interface ZoneFieldProps extends Omit<ZoneCardProps, 'onPress'> {
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
  onChange: (zoneCode: string | null) => void;
}

/** The code can be typed in every state, so a slow fix never holds up the rider. */
function ZoneCard({ query, location, onPress }: ZoneCardProps) {
  const { t } = useTranslation();
  const zone = query.data?.zone;
  const isLoading = query.isLoading || location.status === 'locating';
  // On a narrow screen the map would push the duration out of view.
  const hasMap = !useIsNarrowScreen();

  return (
    <Card style={styles.card}>
      {hasMap && zone && (
        <ZoneMap zone={zone} userPosition={location.position} />
      )}
      {hasMap && !zone && isLoading && (
        <SkeletonGroup>
          <Skeleton height={ZONE_MAP_HEIGHT} borderRadius={0} />
        </SkeletonGroup>
      )}
      <View style={styles.row}>
        {zone ? (
          <ZoneRow zone={zone} onPress={onPress} />
        ) : (
          <ListRow
            leading={<IconTile icon={MagnifyingGlassIcon} tone="accent" />}
            title={t(`parking.zone.${isLoading ? 'detecting' : 'enterCode'}`)}
            subtitle={t(`parking.zone.${query.data ? 'outside' : 'codeHint'}`)}
            onPress={onPress}
          />
        )}
      </View>
    </Card>
  );
}

function ZoneNotice({ query }: { query: ZoneQuery }) {
  const { t } = useTranslation();
  const { data, error } = query;

  if (data?.warning) {
    return (
      <Banner
        tone="warning"
        title={t('parking.zone.checkSign')}
        message={t(`parking.zone.warnings.${data.warning}`)}
      />
    );
  }
  if (data) return null;
  if (error) {
    return (
      <Banner
        tone="danger"
        {...describeError(t, error)}
        action={{
          label: t('common.retry'),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  return <LocationPrompt message={t('parking.zone.locationMessage')} />;
}

export function ZoneField({
  query,
  location,
  isSearching,
  onSearchingChange,
  onChange,
}: ZoneFieldProps) {
  const { t } = useTranslation();

  function selectZone(zoneCode: string | null) {
    onSearchingChange(false);
    onChange(zoneCode);
  }

  return (
    <Section title={t('parking.zone.title')}>
      <ZoneNotice query={query} />
      <ZoneCard
        query={query}
        location={location}
        onPress={() => onSearchingChange(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isSearching}
        title={t('parking.zone.choose')}
        onClose={() => onSearchingChange(false)}
      >
        <ZoneSearch
          hasPosition={location.position !== null}
          onSelect={selectZone}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.l },
});
