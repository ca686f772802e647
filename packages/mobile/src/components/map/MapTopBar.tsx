import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { spacing, useTheme } from '../../theme';
import { MAP_COLORS } from '../../theme/mapColors';

interface MapTopBarProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  left?: ReactNode;
  right?: ReactNode;
}

/** Floats controls over a full-bleed map, below the status bar. */
export function MapTopBar({ left, right, children, onLayout }: MapTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.s;
  const { ground } = MAP_COLORS[useTheme().colorScheme];
  const { Gradient } = useServices().device;

  return (
    <>
      {/* Fades the map's labels and pins out behind the status bar. */}
      <Gradient
        colors={[ground, ground, `${ground}F2`, `${ground}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={[styles.scrim, { height: paddingTop + spacing.l }]}
      />
      <View style={[styles.bar, { paddingTop }]} onLayout={onLayout}>
        {left}
        <View style={styles.middle}>{children}</View>
        {right}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    top: 0,
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, pointerEvents: 'box-none' },
});
