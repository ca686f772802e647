import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text, Touchable } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Place } from '../../../services/generated';
import { spacing } from '../../../theme';
import { SHORTCUT_ICONS } from '../search/placeIcons';
import { SHORTCUTS, useSavedPlaces, type Shortcut } from '../useSavedPlaces';

interface ShortcutTilesProps {
  onSelect: (place: Place) => void;
  onAdd: (shortcut: Shortcut) => void;
}

export function ShortcutTiles({ onSelect, onAdd }: ShortcutTilesProps) {
  const { t } = useTranslation();
  const savedPlaces = useSavedPlaces();
  const isSideBySide = !useIsLargeText();

  return (
    <View style={[styles.tiles, isSideBySide && styles.row]}>
      {SHORTCUTS.map(shortcut => {
        const place = savedPlaces[shortcut];
        return (
          <Touchable
            key={shortcut}
            onPress={() => (place ? onSelect(place) : onAdd(shortcut))}
            style={[styles.row, isSideBySide && styles.fill]}
          >
            <IconTile
              icon={SHORTCUT_ICONS[shortcut]}
              tone={place ? 'accent' : 'neutral'}
            />
            <View style={styles.fill}>
              <Text weight="medium">{t(`plan.${shortcut}.label`)}</Text>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={place ? 1 : undefined}
              >
                {place?.name ?? t('plan.search.addAddress')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.m, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  fill: { flex: 1 },
});
