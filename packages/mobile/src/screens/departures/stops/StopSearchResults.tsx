import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Coordinates } from '../../../services/generated';
import { StopList } from './StopList';
import { StopRowsSkeleton } from './StopRow';
import { useStops } from './useStops';

interface StopSearchResultsProps {
  searchText: string;
  position: Coordinates | null;
  onClear: () => void;
}

export function StopSearchResults({
  searchText,
  position,
  onClear,
}: StopSearchResultsProps) {
  const { t } = useTranslation();
  const query = useStops(position, useDebouncedValue(searchText));

  const placeholder = query.data ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('departures.search.emptyTitle')}
      message={t('departures.search.emptyMessage')}
      action={{
        label: t('departures.search.clear'),
        variant: 'soft',
        onPress: onClear,
      }}
    />
  ) : (
    <QueryFallback query={query} skeleton={<StopRowsSkeleton />} />
  );

  return (
    <StopList
      stops={query.data}
      position={position}
      placeholder={placeholder}
    />
  );
}
