import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import type { Favourite } from '../../../services/favouriteStops';
import { useFavourites } from './useFavourites';
import { useSetFavourite } from './useSetFavourite';

export function FavouriteButton({ stop }: { stop: Favourite }) {
  const { t } = useTranslation();
  const { favourites } = useFavourites();
  const setFavourite = useSetFavourite();
  const isFavourite = favourites.some(({ stopId }) => stopId === stop.stopId);

  return (
    <IconButton
      icon={StarIcon}
      weight={isFavourite ? 'fill' : 'regular'}
      color={isFavourite ? 'favourite' : 'textPrimary'}
      accessibilityLabel={t(
        isFavourite
          ? 'departures.favourites.remove'
          : 'departures.favourites.add'
      )}
      onPress={() => setFavourite({ stop, isFavourite: !isFavourite })}
    />
  );
}
