import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} weight="bold" />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
