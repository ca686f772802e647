import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';

const NOTCH_RADIUS = 12;

/** A dashed line between two notches that cut into the ticket's border. */
export function Perforation() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.perforation}>
      <View style={[styles.notch, styles.leftNotch]}>
        <View style={styles.circle} />
      </View>
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={styles.notch}>
        <View style={styles.circle} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginVertical: spacing.xs,
    marginHorizontal: -1,
  },
  notch: { width: NOTCH_RADIUS, overflow: 'hidden' },
  leftNotch: { alignItems: 'flex-end' },
  circle: {
    width: 2 * NOTCH_RADIUS,
    height: 2 * NOTCH_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}));
