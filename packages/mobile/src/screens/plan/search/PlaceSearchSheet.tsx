// Finds a place for the From or To field, or for the Home or Work shortcut.
import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { Banner, IconTile, ListRow, Sheet } from '../../../components';
import { useLocation } from '../../../hooks/useLocation';
import type { Place } from '../../../services/generated';
import { useSavedPlaces, type Shortcut } from '../useSavedPlaces';
import type { Endpoint, EndpointField, TripForm } from '../useTripForm';
import { PlaceSearch } from './PlaceSearch';
import { SearchSuggestions } from './SearchSuggestions';

/** With both set, the shortcut is edited first and the sheet returns to the field. */
export interface SearchTarget {
  field?: EndpointField;
  shortcut?: Shortcut;
}

interface PlaceSearchSheetProps {
  trip: TripForm;
  /** An empty target closes the sheet. */
  target: SearchTarget;
  onTargetChange: (target: SearchTarget) => void;
}

export function PlaceSearchSheet({
  trip,
  target,
  onTargetChange,
}: PlaceSearchSheetProps) {
  const { field, shortcut } = target;
  const { t } = useTranslation();
  const { position } = useLocation();
  const savedPlaces = useSavedPlaces();
  const subject = shortcut ?? field;
  const shortcutPlace = shortcut && savedPlaces[shortcut];

  function selectEndpoint(endpoint: Endpoint) {
    if (field) trip.updateValues({ [field]: endpoint });
    onTargetChange({});
  }

  function selectSearchedPlace(place: Place) {
    savedPlaces.addRecentPlace(place);
    selectEndpoint(place);
  }

  function saveShortcut(place: Place | null) {
    if (shortcut) savedPlaces.setShortcut(shortcut, place);
    onTargetChange({ field });
  }

  return (
    <Sheet
      isFullHeight
      isOpen={subject !== undefined}
      title={t(`plan.${subject ?? 'to'}.label`)}
      onBack={field && shortcut && (() => onTargetChange({ field }))}
      onClose={() => onTargetChange({})}
    >
      <PlaceSearch
        key={subject}
        position={position}
        onSelect={shortcut ? saveShortcut : selectSearchedPlace}
      >
        {!shortcut && (
          <SearchSuggestions
            hasPosition={position !== null}
            onSelect={selectEndpoint}
            onEditShortcut={edited =>
              onTargetChange({ field, shortcut: edited })
            }
          />
        )}
        {!shortcut && savedPlaces.recentPlaces.length === 0 && (
          <Banner
            tone="muted"
            icon={HandTapIcon}
            message={t('plan.search.hint')}
          />
        )}
        {shortcutPlace && (
          <ListRow
            leading={<IconTile icon={TrashIcon} tone="danger" />}
            title={t('plan.search.removeAddress')}
            subtitle={shortcutPlace.name}
            color="danger"
            trailing={null}
            onPress={() => saveShortcut(null)}
          />
        )}
      </PlaceSearch>
    </Sheet>
  );
}
