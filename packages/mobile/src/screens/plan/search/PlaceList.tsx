import { useTranslation } from 'react-i18next';
import { IconTile, List, ListRow } from '../../../components';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Coordinates, Place } from '../../../services/generated';
import { getPlaceKey } from '../useSavedPlaces';
import { CATEGORY_ICONS } from './placeIcons';

export interface PlaceListProps {
  places: Place[];
  /** The rider's position, from which distances are shown. */
  position: Coordinates | null;
  onSelect: (place: Place) => void;
}

export function PlaceList({ places, position, onSelect }: PlaceListProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  function getSubtitle({ category, description }: Place): string {
    const isUnclear = category === 'stop' || category === 'district';
    const kind = isUnclear ? t(`plan.search.${category}`) : null;
    return [kind, description].filter(Boolean).join(' · ');
  }

  return (
    <List>
      {places.map(place => (
        <ListRow
          key={getPlaceKey(place)}
          leading={<IconTile icon={CATEGORY_ICONS[place.category]} />}
          title={place.name}
          subtitle={getSubtitle(place)}
          value={
            position
              ? formatDistance(calculateDistanceMetres(position, place))
              : undefined
          }
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </List>
  );
}
