import { useTranslation } from 'react-i18next';
import { Banner, Section } from '../../../components';
import type { Coordinates } from '../../../services/generated';
import { FavouriteCard } from './FavouriteCard';
import { useFavourites } from './useFavourites';

/** Renders nothing for a rider without favourites. */
export function FavouriteSection({
  position,
}: {
  position: Coordinates | null;
}) {
  const { t } = useTranslation();
  const { favourites, hasLoadFailed, reloadFavourites } = useFavourites();
  if (favourites.length === 0 && !hasLoadFailed) return null;

  return (
    <Section title={t('departures.favourites.title')}>
      {hasLoadFailed && (
        <Banner
          message={t('departures.favourites.loadFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => void reloadFavourites(),
          }}
        />
      )}
      {favourites.map(favourite => (
        <FavouriteCard
          key={favourite.stopId}
          favourite={favourite}
          position={position}
        />
      ))}
    </Section>
  );
}
