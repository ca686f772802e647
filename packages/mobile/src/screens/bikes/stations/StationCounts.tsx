import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import type { BikeStation } from '../../../services/generated';
import { lightTheme, radius, spacing, type ColorName } from '../../../theme';
import { hasBikes } from './stationRules';

const LOW_BIKE_COUNT = 2;
export const MAX_PIN_FONT_SCALE = 1.2;

interface BikeCountPillProps {
  bikeCount: number;
  color: ColorName;
}

interface StationCountsProps {
  station: BikeStation;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAvailabilityColor(station: BikeStation): ColorName {
  if (!hasBikes(station)) return 'textSecondary';
  return station.bikesAvailable <= LOW_BIKE_COUNT ? 'warning' : 'success';
}

function BikeCountPill({ bikeCount, color }: BikeCountPillProps) {
  // White text needs the light theme's darker fills in both themes.
  const backgroundColor = lightTheme.colors[color];
  return (
    <Row gap="xs" style={[styles.bikeCount, { backgroundColor }]}>
      <Icon icon={BicycleIcon} size={16} color="white" weight="bold" />
      <Text
        variant="label"
        weight="bold"
        color="white"
        maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}
      >
        {bikeCount}
      </Text>
    </Row>
  );
}

/** Bikes and free docks in one pill, for pins and list rows. */
export function StationCounts({
  station,
  isSelected,
  style,
}: StationCountsProps) {
  return (
    <Row style={[styles.counts, style]}>
      <BikeCountPill
        bikeCount={station.bikesAvailable}
        color={
          isSelected && station.isRenting
            ? 'accentFill'
            : getAvailabilityColor(station)
        }
      />
      <Text
        variant="caption"
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_PIN_FONT_SCALE}
        style={!station.isReturning && styles.unavailable}
      >
        P {station.docksAvailable}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  counts: {
    columnGap: 6,
    padding: 3,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
  bikeCount: {
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
  unavailable: { textDecorationLine: 'line-through' },
});
