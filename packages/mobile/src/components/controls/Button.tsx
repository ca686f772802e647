import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, sizes, spacing, TONE_COLORS, useTheme } from '../../theme';
import { Icon, type IconGlyph, type IconWeight } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accentFill' },
  secondary: TONE_COLORS.neutral,
  soft: TONE_COLORS.accent,
  danger: { foreground: 'onAccent', background: 'dangerFill' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Omitted with large text, where the label needs the width. */
  icon?: IconGlyph;
  iconWeight?: IconWeight;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconWeight,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = isDisabled
    ? TONE_COLORS.muted
    : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon icon={icon} size={20} color={foreground} weight={iconWeight} />
      )}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  label: { flexShrink: 1 },
});
