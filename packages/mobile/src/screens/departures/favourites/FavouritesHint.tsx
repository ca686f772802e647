import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useFavourites } from './useFavourites';

/** Renders only for a rider without favourites. */
export function FavouritesHint() {
  const { t } = useTranslation();
  const { favourites, hasLoadFailed } = useFavourites();
  if (favourites.length > 0 || hasLoadFailed) return null;

  return (
    <EmptyState
      icon={StarIcon}
      title={t('departures.favourites.hintTitle')}
      message={t('departures.favourites.hintMessage')}
    />
  );
}
