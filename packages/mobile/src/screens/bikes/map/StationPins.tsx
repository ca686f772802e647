import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import type { BikeStation } from '../../../services/generated';
import { createStylesHook, lightTheme, radius, spacing } from '../../../theme';
import { MAX_PIN_FONT_SCALE, StationCounts } from '../stations/StationCounts';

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

/** Several stations, drawn as a disc with their total of bikes. */
export function ClusterPin({ bikeCount }: { bikeCount: number }) {
  const styles = useStyles();
  const backgroundColor =
    lightTheme.colors[bikeCount > 0 ? 'success' : 'textSecondary'];
  return (
    <View style={styles.frame}>
      <View style={[styles.surface, styles.disc, { backgroundColor }]}>
        <Icon icon={BicycleIcon} size={14} color="white" weight="bold" />
        <Text
          variant="badge"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}
        >
          {bikeCount}
        </Text>
      </View>
    </View>
  );
}

// A frame leaves room for the shadow, which the phone clips to the marker.
const useStyles = createStylesHook(({ colors, shadows }) => ({
  frame: { padding: 7 },
  selectedFrame: { padding: spacing.l },
  surface: {
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceElevated,
    boxShadow: `${shadows.raised}, 0 0 0 1px ${colors.border}`,
  },
  closed: { backgroundColor: colors.surfaceMuted },
  selected: { transform: [{ scale: 1.2 }] },
  disc: {
    minWidth: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surfaceElevated,
  },
}));
