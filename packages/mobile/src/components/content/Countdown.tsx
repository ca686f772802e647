import { formatTimer, getEpochMs, type Instant } from '../../helpers/time';
import { useClockValue } from '../../hooks/useClockValue';
import { Text, type TextProps } from './Text';

type TimerTextProps = Omit<TextProps, 'children'>;

/** The time left until `endsAt`. Each tick re-renders this text alone. */
export function Countdown({
  endsAt,
  ...props
}: TimerTextProps & { endsAt: Instant }) {
  const text = useClockValue(nowMs => formatTimer(getEpochMs(endsAt) - nowMs));
  return <TimerText {...props}>{text}</TimerText>;
}

export function ElapsedTime({
  startedAt,
  ...props
}: TimerTextProps & { startedAt: Instant }) {
  const text = useClockValue(nowMs =>
    formatTimer(nowMs - getEpochMs(startedAt))
  );
  return <TimerText {...props}>{text}</TimerText>;
}

function TimerText(props: TextProps) {
  return <Text role="timer" variant="timer" isTabular {...props} />;
}
