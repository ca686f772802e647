import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, TONE_COLORS, useTheme } from '../../theme';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` for a toggle, `radio` for one choice of several. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  accessibilityLabel,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } =
    TONE_COLORS[isSelected ? 'accent' : 'neutral'];

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={18} color={foreground} />}
        <Text
          variant="label"
          weight="medium"
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={14} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
