// What the search offers before the rider has typed anything.
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, IconTile, List, ListRow, Row } from '../../../components';
import { SHORTCUTS, useSavedPlaces, type Shortcut } from '../useSavedPlaces';
import { MY_LOCATION, type Endpoint } from '../useTripForm';
import { SHORTCUT_ICONS } from './placeIcons';

interface SuggestionHandlers {
  onSelect: (endpoint: Endpoint) => void;
  onEditShortcut: (shortcut: Shortcut) => void;
}

export function SearchSuggestions({
  hasPosition,
  ...handlers
}: SuggestionHandlers & { hasPosition: boolean }) {
  const { t } = useTranslation();
  return (
    <List>
      {hasPosition && (
        <ListRow
          leading={<IconTile icon={NavigationArrowIcon} tone="accent" />}
          title={t('plan.myLocation')}
          trailing={null}
          onPress={() => handlers.onSelect(MY_LOCATION)}
        />
      )}
      {SHORTCUTS.map(shortcut => (
        <ShortcutRow key={shortcut} shortcut={shortcut} {...handlers} />
      ))}
    </List>
  );
}

function ShortcutRow({
  shortcut,
  onSelect,
  onEditShortcut,
}: SuggestionHandlers & { shortcut: Shortcut }) {
  const { t } = useTranslation();
  const place = useSavedPlaces()[shortcut];
  return (
    <Row>
      <View style={styles.fill}>
        <ListRow
          leading={<IconTile icon={SHORTCUT_ICONS[shortcut]} tone="accent" />}
          title={t(`plan.${shortcut}.label`)}
          subtitle={place?.name ?? t('plan.search.addAddress')}
          trailing={null}
          onPress={() => (place ? onSelect(place) : onEditShortcut(shortcut))}
        />
      </View>
      {place && (
        <IconButton
          variant="plain"
          icon={PencilSimpleIcon}
          color="textSecondary"
          accessibilityLabel={t(`plan.${shortcut}.edit`)}
          onPress={() => onEditShortcut(shortcut)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
