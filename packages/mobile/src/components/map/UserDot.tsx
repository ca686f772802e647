import { View } from 'react-native';
import { createStylesHook, radius } from '../../theme';

export function UserDot() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  frame: { padding: 12 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    opacity: 0.2,
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.raised,
  },
}));
