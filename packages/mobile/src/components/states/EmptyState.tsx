import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';

export interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For a sheet or a part of a screen. */
  isCompact?: boolean;
  /** Shown below the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  const iconSize = isCompact ? 32 : 52;

  return (
    <View style={[styles.state, !isCompact && styles.centered]}>
      <View style={[styles.circle, { padding: iconSize / 2, backgroundColor }]}>
        <Icon icon={icon} size={iconSize} color={foreground} weight="duotone" />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </Text>
      <Text
        variant={isCompact ? 'label' : 'body'}
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button isCompact={isCompact} style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.s, padding: spacing.l },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xxl * 2,
  },
  circle: { marginBottom: spacing.s, borderRadius: radius.pill },
  message: { alignSelf: 'stretch' },
  action: {
    minWidth: 180,
    marginTop: spacing.m,
    paddingHorizontal: spacing.xl,
  },
});
