import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStylesHook,
  radius,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../theme';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

interface SheetPanelProps {
  isOpen: boolean;
  isDismissible: boolean;
  isFullHeight: boolean;
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

interface BackdropProps {
  /** -1 when the sheet is closed, 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress?: () => void;
}

export function SheetPanel({
  isOpen,
  isDismissible,
  isFullHeight,
  accessibilityLabel,
  onClose,
  children,
}: SheetPanelProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const topInset = useSafeAreaInsets().top + spacing.s;
  const maxHeight = useWindowDimensions().height - topInset;
  const dismissSheet = isDismissible ? onClose : undefined;

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={accessibilityLabel}
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={dismissSheet}
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Backdrop animatedIndex={animatedIndex} onPress={dismissSheet} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={topInset}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={isDismissible}
        enableContentPanningGesture={!isFullHeight}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        animatedIndex={animatedIndex}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

function Backdrop({ animatedIndex, onPress }: BackdropProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.5], 'clamp'),
  }));

  return (
    <Pressable
      aria-hidden
      onPress={() => onPress?.()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, fadeStyle]} />
    </Pressable>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.black },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}`,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
