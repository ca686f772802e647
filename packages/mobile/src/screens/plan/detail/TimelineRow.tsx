// One place on the timeline, with the rail of the leg that leaves it.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { JourneyLeg } from '../../../services/generated';
import { spacing, useTheme } from '../../../theme';
import { STOP_RING_SIZE, StopRing } from '../route/RouteMarkers';
import { getLegColor } from '../route/routeOverlays';

const TIME_COLUMN_WIDTH = 42;
const RING_TOP_OFFSET = 3;
const RAIL_WIDTH = 6;

interface TimelineRowProps {
  time: string;
  name: string;
  caption?: string | null;
  /** Absent at the destination. */
  leg?: JourneyLeg;
  children?: ReactNode;
}

export function TimelineRow({
  time,
  name,
  caption,
  leg,
  children,
}: TimelineRowProps) {
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isLive = leg?.mode === 'bus' && leg.realtime;

  const timeText = (
    <Text
      variant="label"
      weight="semibold"
      color={isLive ? 'success' : 'textPrimary'}
      isTabular
      style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
    >
      {formatTime(time)}
    </Text>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && timeText}
      <View aria-hidden style={styles.track}>
        {leg && <Rail leg={leg} />}
        <StopRing />
      </View>
      <View style={[styles.content, leg && styles.legContent]}>
        {isLargeText && timeText}
        <Text weight="medium">{name}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

function Rail({ leg }: { leg: JourneyLeg }) {
  const { colors } = useTheme();
  if (leg.mode !== 'walk') {
    const colorStyle = {
      backgroundColor: getLegColor(leg, colors),
      borderColor: colors.border,
    };
    return <View style={[styles.rail, styles.solidRail, colorStyle]} />;
  }
  return (
    <View style={styles.rail}>
      <Svg width={RAIL_WIDTH} height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={STOP_RING_SIZE - 1}
          y2="100%"
          stroke={colors.textSecondary}
          strokeOpacity={0.6}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={[0.1, 8]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  time: { marginTop: 1 },
  track: { alignItems: 'center', paddingTop: RING_TOP_OFFSET },
  // From the centre of this ring to the centre of the next.
  rail: {
    position: 'absolute',
    top: RING_TOP_OFFSET + STOP_RING_SIZE / 2,
    bottom: -(RING_TOP_OFFSET + STOP_RING_SIZE / 2),
    width: RAIL_WIDTH,
  },
  // The border keeps a white line visible.
  solidRail: { width: RAIL_WIDTH + 2, borderWidth: 1 },
  content: { flex: 1 },
  legContent: { paddingBottom: spacing.xs },
});
