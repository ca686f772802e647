import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { Row } from '../layout/Row';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** One grey block. It belongs inside a SkeletonGroup. */
export function Skeleton(dimensions: SkeletonProps) {
  return <View style={[useStyles().block, dimensions]} />;
}

/** Pulses its blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.5, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="m" style={styles.row}>
          <Skeleton
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            borderRadius={radius.input}
          />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={12} />
          </View>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { borderRadius: radius.badge, backgroundColor: colors.surfaceMuted },
  group: { gap: spacing.m },
  row: { paddingVertical: 6 },
  lines: { flex: 1, gap: spacing.s },
}));
