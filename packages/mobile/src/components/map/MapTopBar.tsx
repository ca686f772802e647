import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

interface MapTopBarProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  left?: ReactNode;
  right?: ReactNode;
}

/** Floats controls over a full-bleed map, below the status bar. */
export function MapTopBar({ left, right, children, onLayout }: MapTopBarProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.s;
  return (
    <View style={[styles.bar, { paddingTop }]} onLayout={onLayout}>
      {left}
      <View style={styles.middle}>{children}</View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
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
