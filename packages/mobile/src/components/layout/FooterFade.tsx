import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing, useTheme } from '../../theme';

/** Fades scrolling content out above the footer that contains it. */
export function FooterFade() {
  const { Gradient } = useServices().device;
  const { background } = useTheme().colors;
  return (
    <Gradient
      colors={[`${background}00`, background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.m,
    left: 0,
    right: 0,
    height: spacing.m,
    pointerEvents: 'none',
  },
});
