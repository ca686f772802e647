import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import type { TravelMode } from '../../../services/journeys';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { MODE_ICONS } from '../travelModes';

interface ModeToggleProps {
  mode: TravelMode;
  hasLabel: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A mode that is switched off is struck through, so colour is not the only sign. */
export function ModeToggle({
  mode,
  hasLabel,
  isSelected,
  onPress,
}: ModeToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`plan.modes.${mode}`);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <View style={styles.icon}>
          <Icon
            icon={MODE_ICONS[mode]}
            size={hasLabel ? 18 : 20}
            color={color}
          />
          {!isSelected && <View style={styles.strike} />}
        </View>
        {hasLabel && (
          <Text variant="label" weight="medium" color={color}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: { flexGrow: 1, paddingVertical: spacing.xs },
  pill: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedPill: { backgroundColor: colors.accentSoft },
  icon: { alignItems: 'center', justifyContent: 'center' },
  strike: {
    position: 'absolute',
    width: 26,
    height: 1.5,
    backgroundColor: colors.textSecondary,
    transform: [{ rotate: '45deg' }],
  },
}));
