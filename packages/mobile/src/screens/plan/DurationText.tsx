import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { typography } from '../../theme/typography';

interface DurationTextProps {
  minutes: number;
  variant: 'title' | 'display';
}

/** Large numbers with small units: 18 min, 1 h 5 min. */
export function DurationText({ minutes, variant }: DurationTextProps) {
  const parts = useFormatters().formatDuration(minutes).split(/(\D+)/);
  return (
    <Text variant={variant} weight="bold" isTabular>
      {parts.map((part, index) =>
        /\D/.test(part) ? (
          <Text
            key={index}
            variant={variant}
            color="textSecondary"
            weight="semibold"
            style={styles.unit}
          >
            {part}
          </Text>
        ) : (
          part
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: typography.label.fontSize, letterSpacing: 0 },
});
