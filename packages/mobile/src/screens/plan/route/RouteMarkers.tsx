// The symbols of a journey, shared by the map and the timeline.
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { createStylesHook, radius } from '../../../theme';

export const STOP_RING_SIZE = 16;
const PIN_SIZE = 36;

export function StopRing() {
  return <View style={useStyles().ring} />;
}

export function OriginDot() {
  const styles = useStyles();
  return <View style={[styles.ring, styles.origin]} />;
}

/** The pin's tip lies at the centre of its frame, where the map anchors it. */
export function DestinationPin() {
  const styles = useStyles();
  return (
    <View style={styles.pinFrame}>
      <View style={styles.pinEye} />
      <Icon icon={MapPinIcon} size={PIN_SIZE} color="danger" weight="fill" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  ring: {
    width: STOP_RING_SIZE,
    height: STOP_RING_SIZE,
    borderWidth: 3.5,
    borderColor: colors.textPrimary,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  origin: { borderWidth: 4.5, borderColor: colors.accent },
  pinFrame: { height: 2 * PIN_SIZE - 4, alignItems: 'center' },
  pinEye: {
    position: 'absolute',
    top: 8,
    width: 13,
    height: 13,
    backgroundColor: colors.surface,
  },
}));
