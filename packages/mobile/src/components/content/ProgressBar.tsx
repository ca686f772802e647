import { View } from 'react-native';
import { getEpochMs, type Instant } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import {
  createStylesHook,
  radius,
  useTheme,
  type ColorName,
} from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

interface TimeLeftBarProps {
  startsAt: Instant;
  endsAt: Instant;
  color?: ColorName;
}

/** Decorative: show the same value as text beside it. */
export function ProgressBar({ fraction, color = 'success' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor }]}
      />
    </View>
  );
}

/** Empties from `startsAt` to `endsAt`. */
export function TimeLeftBar({ startsAt, endsAt, color }: TimeLeftBarProps) {
  const endMs = getEpochMs(endsAt);
  const durationMs = Math.max(1, endMs - getEpochMs(startsAt));
  const fraction = useClockValue(nowMs => (endMs - nowMs) / durationMs);
  return <ProgressBar fraction={fraction} color={color} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
