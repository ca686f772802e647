import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryFallback, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCity } from '../../../hooks/useCity';
import { PlaceList, type PlaceListProps } from './PlaceList';
import { usePlaceSearch } from './usePlaceSearch';

interface SearchResultsProps extends Omit<PlaceListProps, 'places'> {
  text: string;
}

export function SearchResults({ text, ...listProps }: SearchResultsProps) {
  const { t } = useTranslation();
  const city = useCity();
  const query = usePlaceSearch(text, listProps.position);
  // Offline, the results of the previous text would stay for ever.
  const places =
    query.isPaused && query.isPlaceholderData ? undefined : query.data;
  useAnnouncement(
    places && t('plan.search.resultCount', { count: places.length })
  );

  if (!places) {
    return (
      <QueryFallback
        query={query}
        offlineMessage={t('plan.offline')}
        isCompact
      />
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={MagnifyingGlassIcon}
        title={t('plan.search.emptyTitle')}
        message={t('plan.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <PlaceList places={places} {...listProps} />
      <Text variant="caption" color="textSecondary" align="center">
        {city?.attributions.join('\n')}
      </Text>
    </>
  );
}
