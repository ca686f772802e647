import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconGlyph } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, type ColorName } from '../../../theme';

interface Count {
  icon: IconGlyph;
  color: ColorName;
  value: number;
  label: string;
}

export function CountTiles({ counts }: { counts: Count[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {counts.map(({ icon, color, value, label }) => (
        <Card
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.tile}
        >
          {!isLargeText && <Icon icon={icon} size={30} color={color} />}
          <View style={styles.texts}>
            <Text variant="title" weight="bold" isTabular style={styles.value}>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.m,
    paddingRight: spacing.xxs,
  },
  texts: { flex: 1 },
  value: { fontSize: 26, lineHeight: 30 },
});
