import { useTranslation } from 'react-i18next';
import { CityMap } from '../../../components/map/CityMap';
import type {
  MapCamera,
  MapPoint,
  MapViewProps,
} from '../../../device/MapView';
import { calculateDistanceMetres } from '../../../helpers/distance';
import { useLocation } from '../../../hooks/useLocation';
import type { JourneyLeg } from '../../../services/generated';
import { useTheme } from '../../../theme';
import {
  createLegMarkers,
  createPlaceMarkers,
  createRouteLines,
} from './routeOverlays';

/** Within this distance, the rider's own dot marks the origin. */
const ORIGIN_RADIUS_METRES = 100;
/** Room around a fitted route for its markers. */
const FIT_MARGIN = 36;

interface RouteMapProps extends Pick<MapViewProps, 'onPress' | 'onLongPress'> {
  origin: MapPoint | null;
  destination: MapPoint | null;
  pin?: MapPoint | null;
  legs: JourneyLeg[];
  /** Without it, the map fits the route between the two insets. */
  camera?: MapCamera;
  topInset: number;
  bottomInset: number;
}

export function RouteMap(props: RouteMapProps) {
  const { origin, destination, legs, onLongPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { position } = useLocation();

  const polylines = createRouteLines(legs, colors);
  const fitPoints = [origin, destination]
    .filter(point => point !== null)
    .concat(polylines.flatMap(line => line.points));
  const isRiderAtOrigin =
    origin &&
    position &&
    calculateDistanceMetres(origin, position) < ORIGIN_RADIUS_METRES;

  return (
    <CityMap
      accessibilityLabel={t(
        onLongPress ? 'plan.map.label' : 'plan.map.routeLabel'
      )}
      camera={props.camera ?? { fitPoints, margin: FIT_MARGIN }}
      padding={{ top: props.topInset, bottom: props.bottomInset }}
      userPosition={position}
      polylines={polylines}
      markers={[
        ...legs.flatMap(createLegMarkers),
        ...createPlaceMarkers({
          origin: isRiderAtOrigin ? null : origin,
          destination,
          pin: props.pin,
        }),
      ]}
      onPress={props.onPress}
      onLongPress={onLongPress}
    />
  );
}
