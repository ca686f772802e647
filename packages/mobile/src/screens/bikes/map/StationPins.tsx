import { View } from 'react-native';
import type { BikeStation } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';
import { BikeCountPill, StationCounts } from '../stations/StationCounts';

interface StationPinProps {
  station: BikeStation;
  isSelected: boolean;
}

export function StationPin({ station, isSelected }: StationPinProps) {
  const styles = useStyles();
  return (
    <View style={isSelected ? styles.selectedFrame : styles.frame}>
      <StationCounts
        station={station}
        isSelected={isSelected}
        style={[
          styles.surface,
          !station.isRenting && styles.closed,
          isSelected && styles.selected,
        ]}
      />
    </View>
  );
}

/** Several stations, drawn as a stack of pins with their total of bikes. */
export function ClusterPin({ bikeCount }: { bikeCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.clusterFrame}>
      <View style={[styles.surface, styles.rearPin]} />
      <View style={[styles.surface, styles.frontPin]}>
        <BikeCountPill
          bikeCount={bikeCount}
          color={bikeCount > 0 ? 'success' : 'textSecondary'}
        />
      </View>
    </View>
  );
}

// A frame leaves room for the shadow, which the phone clips to the marker.
const useStyles = createStylesHook(({ colors, shadows }) => ({
  frame: { padding: 7 },
  selectedFrame: { padding: spacing.l },
  clusterFrame: { padding: 10 },
  surface: {
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceElevated,
    boxShadow: `${shadows.raised}, 0 0 0 1px ${colors.border}`,
  },
  closed: { backgroundColor: colors.surfaceMuted },
  selected: { transform: [{ scale: 1.2 }] },
  rearPin: { position: 'absolute', top: 5, right: 5, bottom: 15, left: 15 },
  frontPin: { padding: 3 },
}));
