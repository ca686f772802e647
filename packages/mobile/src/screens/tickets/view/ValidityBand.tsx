// The movement and the running clock show an inspector that this is no screenshot.
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { createStylesHook } from '../../../theme';
import { VALIDITY_BAND_COLORS } from '../../../theme/validityBandColors';
import { BandLabel } from './BandLabel';

const GRADIENT_CYCLE_MS = 6000;
const STRIPE_CYCLE_MS = 1100;
const STRIPE_WIDTH = 22;
const STRIPE_PERIOD = 56;

const { blue, teal, green } = VALIDITY_BAND_COLORS;
/** Two identical cycles, so that the jump back to the start is invisible. */
const GRADIENT_COLORS = [
  blue,
  teal,
  green,
  teal,
  blue,
  teal,
  green,
  teal,
  blue,
];

/** Slides right by `distance` for ever, on the UI thread, also under Reduce Motion. */
function useSlideStyle(distance: number, duration: number) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(1, {
      duration,
      easing: Easing.linear,
      reduceMotion,
    });
    progress.set(0);
    progress.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(progress);
  }, [duration, progress]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * distance }],
  }));
}

export function ValidityBand() {
  const { t } = useTranslation();
  const { Gradient } = useServices().device;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const gradientPeriod = 2 * width;
  const stripeCount = Math.ceil(width / STRIPE_PERIOD) + 2;
  const gradientSlide = useSlideStyle(gradientPeriod, GRADIENT_CYCLE_MS);
  const stripeSlide = useSlideStyle(STRIPE_PERIOD, STRIPE_CYCLE_MS);

  return (
    <View testID="validity-band" style={styles.band}>
      <Animated.View style={[styles.layer, gradientSlide]}>
        <Gradient
          colors={GRADIENT_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ width: 2 * gradientPeriod }}
        />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.stripes, stripeSlide]}>
        {Array.from({ length: stripeCount }, (_, index) => (
          <View key={index} style={styles.stripe} />
        ))}
      </Animated.View>
      <BandLabel
        icon={SealCheckIcon}
        label={t('tickets.view.valid')}
        color="white"
      >
        <DeviceTime />
      </BandLabel>
    </View>
  );
}

function DeviceTime() {
  const { clock, device } = useServices();
  const { formatTimeWithSeconds } = useFormatters();
  const [timeMs, setTimeMs] = useState(device.clock.getWallTimeMs);
  useEffect(
    () => clock.subscribeToTicks(() => setTimeMs(device.clock.getWallTimeMs())),
    [clock, device]
  );

  return (
    <Text variant="title" weight="bold" color="white" isTabular>
      {formatTimeWithSeconds(timeMs)}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  band: { overflow: 'hidden', backgroundColor: blue },
  layer: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  stripes: { left: -STRIPE_WIDTH, gap: STRIPE_PERIOD - STRIPE_WIDTH },
  // Android does not draw a skew, so a taller bar is rotated.
  stripe: {
    width: STRIPE_WIDTH,
    marginVertical: -STRIPE_WIDTH,
    opacity: 0.14,
    backgroundColor: colors.white,
    transform: [{ rotate: '24deg' }],
  },
}));
