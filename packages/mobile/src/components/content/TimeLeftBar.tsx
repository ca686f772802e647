import { View } from 'react-native';
import { getEpochMs, type Instant } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import {
  createStylesHook,
  radius,
  useTheme,
  type ColorName,
} from '../../theme';

interface TimeLeftBarProps {
  startsAt: Instant;
  endsAt: Instant;
  color?: ColorName;
}

/** Empties from `startsAt` to `endsAt`. Decorative: show the time as text too. */
export function TimeLeftBar({
  startsAt,
  endsAt,
  color = 'success',
}: TimeLeftBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const endMs = getEpochMs(endsAt);
  const durationMs = Math.max(1, endMs - getEpochMs(startsAt));
  const fraction = useClockValue(nowMs =>
    Math.min(1, Math.max(0, (endMs - nowMs) / durationMs))
  );

  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]}
      />
    </View>
  );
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
