// The sheet's content until both ends of the trip are known.
import { useTranslation } from 'react-i18next';
import { LocationPrompt, OfflineBanner, Text } from '../../../components';
import { useLocation } from '../../../hooks/useLocation';
import type { Place } from '../../../services/generated';
import type { SearchTarget } from '../search/PlaceSearchSheet';
import { RecentPlaces } from '../search/RecentPlaces';
import type { TripForm } from '../useTripForm';
import { EndpointsCard } from './EndpointsCard';
import { ShortcutTiles } from './ShortcutTiles';
import { TripOptions } from './TripOptions';

interface StartPanelProps {
  trip: TripForm;
  onSearch: (target: SearchTarget) => void;
  onEditTime: () => void;
}

export function StartPanel({ trip, onSearch, onEditTime }: StartPanelProps) {
  const { t } = useTranslation();
  const { position } = useLocation();

  function fillEmptyField(place: Place) {
    trip.updateValues(trip.labels.to ? { from: place } : { to: place });
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('plan.title')}
      </Text>
      <OfflineBanner message={t('plan.offlineBanner')} />
      <EndpointsCard trip={trip} onEditField={field => onSearch({ field })} />
      {!trip.labels.from && (
        <LocationPrompt message={t('plan.locationPrompt')} />
      )}
      <TripOptions trip={trip} onEditTime={onEditTime} />
      <ShortcutTiles
        onSelect={fillEmptyField}
        onAdd={shortcut => onSearch({ shortcut })}
      />
      <RecentPlaces position={position} onSelect={fillEmptyField} />
    </>
  );
}
