import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconTile,
  List,
  ListRow,
  QueryFallback,
  SearchField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useServices';
import type { ParkingZone } from '../../../services/generated';
import { searchZones } from '../../../services/parking';
import { ZoneRow } from './ZoneRow';

const MAX_QUERY_LENGTH = 80;

interface ZoneSearchProps {
  hasPosition: boolean;
  /** Null selects the zone at the rider's position. */
  onSelect: (zoneCode: string | null) => void;
}

interface ZoneResultsProps {
  query: UseQueryResult<ParkingZone[]>;
  onSelect: (zoneCode: string) => void;
}

function ZoneResults({ query, onSelect }: ZoneResultsProps) {
  const { t } = useTranslation();
  if (!query.data || query.isPaused)
    return <QueryFallback query={query} isCompact />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={MagnifyingGlassIcon}
        title={t('errors.parking_zone_not_found.title')}
        message={t('errors.parking_zone_not_found.message')}
      />
    );
  }
  return (
    <List>
      {query.data.map(zone => (
        <ZoneRow
          key={zone.code}
          zone={zone}
          onPress={() => onSelect(zone.code)}
        />
      ))}
    </List>
  );
}

export function ZoneSearch({ hasPosition, onSelect }: ZoneSearchProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    queryKey: ['parking', 'zones', searchText],
    queryFn: () => searchZones(api, searchText),
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="characters"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('parking.zone.searchPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {hasPosition && text === '' && (
          <ListRow
            leading={<IconTile icon={NavigationArrowIcon} />}
            title={t('parking.zone.useLocation')}
            onPress={() => onSelect(null)}
          />
        )}
        <ZoneResults query={query} onSelect={onSelect} />
      </BottomSheetScrollView>
    </>
  );
}
