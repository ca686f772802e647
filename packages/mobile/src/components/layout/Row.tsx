import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
}

export function Row({ gap = 's', isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
