import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { createStylesHook, radius, useTheme } from '../../../theme';

const CORNER_ANGLES = ['0deg', '90deg', '180deg', '270deg'];
/** Keeps the corners clear of the torch button. */
const SIDE_MARGIN = 84;

export function Viewfinder({ isBusy }: { isBusy: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().width - 2 * SIDE_MARGIN;
  return (
    <View aria-hidden style={[styles.frame, { maxHeight }]}>
      {CORNER_ANGLES.map(rotate => (
        <View key={rotate} style={[styles.layer, { transform: [{ rotate }] }]}>
          <View style={styles.corner} />
        </View>
      ))}
      {isBusy && <ActivityIndicator size="large" color={colors.white} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    height: '100%',
    aspectRatio: 1,
    justifyContent: 'center',
  },
  layer: { position: 'absolute', inset: 0 },
  corner: {
    width: '22%',
    height: '22%',
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.activeCard,
    borderColor: colors.white,
  },
}));
