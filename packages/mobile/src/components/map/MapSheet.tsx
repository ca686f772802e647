// The persistent bottom sheet over a full-bleed map.
import BottomSheet from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { SheetBackground, SheetHandle } from '../overlays/SheetPanel';
import { useSnapIndex } from './useSnapIndex';

export const MAP_SHEET_HANDLE_HEIGHT = 24;

/** Above this fraction of the screen, too little map is left to fit a camera into. */
const MAX_PADDING_FRACTION = 0.72;

interface MapSheetProps {
  /** Ascending heights in points. Those that do not fit become the full height. */
  snapHeights: number[];
  /** The sheet starts at its second height, and returns there for a new value. */
  resetKey?: string;
  /** The space that stays free above the sheet; by default, the status bar. */
  topInset?: number;
  /** Rides above the sheet's right corner. */
  floatingControls?: ReactNode;
  /** Reports the bottom padding for the map. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A sheet that hides most of the map leaves the camera as a lower snap point had it. */
function getMapPadding(reachedHeights: number[], frameHeight: number): number {
  const maxPadding = Math.round(frameHeight * MAX_PADDING_FRACTION);
  return (
    reachedHeights.filter(height => height <= maxPadding).at(-1) ?? maxPadding
  );
}

export function MapSheet({ snapHeights, resetKey, ...props }: MapSheetProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheet>(null);
  const statusBarInset = useSafeAreaInsets().top + spacing.s;
  const [frameHeight, setFrameHeight] = useState(useWindowDimensions().height);
  const sheetTop = useSharedValue(frameHeight);

  const { topInset = statusBarInset } = props;
  const fullHeight = Math.max(frameHeight - topInset, 1);
  const snapPoints = [
    ...new Set(snapHeights.map(height => Math.min(height, fullHeight))),
  ];
  const lastIndex = snapPoints.length - 1;
  const [index, setIndex] = useSnapIndex(resetKey, lastIndex);
  const [settledIndex, setSettledIndex] = useState(index);
  const isExpanded = settledIndex >= lastIndex;
  const mapPadding = getMapPadding(
    snapPoints.slice(0, settledIndex + 1),
    frameHeight
  );

  const reportHeight = useEffectEvent(() => props.onHeightChange?.(mapPadding));
  useEffect(() => {
    reportHeight();
  }, [mapPadding]);

  function toggleExpansion() {
    const collapsedIndex = Math.max(lastIndex - 1, 0);
    sheetRef.current?.snapToIndex(isExpanded ? collapsedIndex : lastIndex);
  }

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setFrameHeight(layout.height);
      }}
    >
      <FloatingControls sheetTop={sheetTop} topInset={topInset}>
        {props.floatingControls}
      </FloatingControls>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={index}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onChange={newIndex => {
          setSettledIndex(newIndex);
          setIndex(newIndex);
        }}
      >
        <Touchable
          aria-label={t(isExpanded ? 'plan.map.collapse' : 'plan.map.expand')}
          hitSlop={spacing.m}
          onPress={toggleExpansion}
        >
          <SheetHandle />
        </Touchable>
        {props.children}
      </BottomSheet>
    </View>
  );
}

interface FloatingControlsProps {
  sheetTop: SharedValue<number>;
  topInset: number;
  children: ReactNode;
}

function FloatingControls({
  sheetTop,
  topInset,
  children,
}: FloatingControlsProps) {
  // A rising sheet covers the controls before they reach the top bar.
  const minOffset = topInset + 2 * sizes.touchTarget + spacing.xxl;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minOffset) }],
  }));
  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  controls: {
    position: 'absolute',
    bottom: '100%',
    right: spacing.screen,
    alignItems: 'flex-end',
    gap: spacing.m,
    paddingBottom: spacing.l,
    pointerEvents: 'box-none',
  },
});
