import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import {
  activeCardTheme,
  radius,
  spacing,
  ThemeContext,
  useTheme,
} from '../../theme';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';

interface ActiveCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface ActiveCardHeaderProps {
  icon: IconGlyph;
  title: string;
  badge: ReactNode;
}

/** Shows what is running now. Its children get light-on-dark colours in both themes. */
export function ActiveCard({ children, style }: ActiveCardProps) {
  const { Gradient } = useServices().device;
  const { activeCardGradient } = useTheme();

  return (
    <Gradient
      colors={activeCardGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <ThemeContext value={activeCardTheme}>{children}</ThemeContext>
    </Gradient>
  );
}

export function ActiveCardHeader({
  icon,
  title,
  badge,
}: ActiveCardHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <Icon icon={icon} size={20} />
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.l,
    padding: spacing.screen,
    borderRadius: radius.activeCard,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
  },
  titleGroup: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
  },
  title: { flexShrink: 1 },
});
