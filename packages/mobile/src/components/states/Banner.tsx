import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';

export const TONE_ICONS: Record<Tone, IconGlyph> = {
  neutral: InfoIcon,
  muted: InfoIcon,
  accent: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningIcon,
  danger: WarningCircleIcon,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Replaces the tone's own icon. */
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon
        icon={icon ?? TONE_ICONS[tone]}
        size={20}
        color={foreground}
        weight={icon ? 'regular' : 'fill'}
      />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {action && (
          <TextButton variant="label" style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.m,
    padding: spacing.m,
    borderRadius: radius.input,
  },
  texts: { flex: 1 },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.m },
});
