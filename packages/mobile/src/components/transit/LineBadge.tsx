import { BoatIcon } from 'phosphor-react-native/src/icons/Boat';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CableCarIcon } from 'phosphor-react-native/src/icons/CableCar';
import { SubwayIcon } from 'phosphor-react-native/src/icons/Subway';
import { TrainIcon } from 'phosphor-react-native/src/icons/Train';
import { TramIcon } from 'phosphor-react-native/src/icons/Tram';
import { StyleSheet, View } from 'react-native';
import { calculateContrast, MIN_TEXT_CONTRAST } from '../../helpers/contrast';
import type { Line } from '../../services/generated';
import { radius, spacing, useTheme } from '../../theme';
import type { IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';

export const LINE_BADGE_SIZE = { width: 44, height: 30 };

/** Below this contrast with the surface, a badge needs an outline to have a shape. */
const MIN_SURFACE_CONTRAST = 1.2;

const VEHICLE_ICONS: Record<Line['vehicleType'], IconGlyph> = {
  bus: BusIcon,
  trolleybus: BusIcon,
  tram: TramIcon,
  metro: SubwayIcon,
  train: TrainIcon,
  ferry: BoatIcon,
  cable: CableCarIcon,
  other: BusIcon,
};

interface LineBadgeProps {
  line: Line;
  hasIcon?: boolean;
  isSmall?: boolean;
}

/** Keeps the feed's text colour if it is legible, and otherwise takes white or black. */
function useLineColors(line: Line) {
  const { colors } = useTheme();
  const backgroundColor = line.colour ?? colors.accentFill;
  const textColor = [line.textColour ?? colors.white, colors.white].find(
    color => calculateContrast(color, backgroundColor) >= MIN_TEXT_CONTRAST
  );
  const needsOutline =
    calculateContrast(backgroundColor, colors.surface) < MIN_SURFACE_CONTRAST;
  return {
    backgroundColor,
    borderColor: needsOutline ? colors.textSecondary : backgroundColor,
    color: textColor ?? colors.black,
  };
}

export function LineBadge({ line, hasIcon, isSmall }: LineBadgeProps) {
  const { color, ...frameColors } = useLineColors(line);
  const VehicleIcon = VEHICLE_ICONS[line.vehicleType];

  return (
    <View
      style={[styles.badge, isSmall && styles.small, frameColors]}
      testID="line-badge"
    >
      {hasIcon && <VehicleIcon size={15} color={color} weight="bold" />}
      <Text
        variant={isSmall ? 'caption' : 'label'}
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={[styles.name, { color }]}
      >
        {line.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: LINE_BADGE_SIZE.width,
    maxWidth: LINE_BADGE_SIZE.width * 2.5,
    minHeight: LINE_BADGE_SIZE.height,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: radius.badge,
  },
  small: { minWidth: 36, minHeight: 26, paddingHorizontal: spacing.xs },
  name: { flexShrink: 1 },
});
