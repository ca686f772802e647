import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  MapMarker,
  MapPadding,
  MapPoint,
  MapViewProps,
} from '../../device/MapView';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { UserDot } from './UserDot';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

type CityMapProps = Pick<MapViewProps, 'camera' | 'accessibilityLabel'> &
  Partial<Omit<MapViewProps, 'colorScheme' | 'isScreenFocused' | 'padding'>> & {
    padding?: Partial<MapPadding>;
    userPosition?: MapPoint | null;
  };

/** The device's map in the app's theme. Without `style` it fills its parent. */
export function CityMap({
  padding,
  userPosition,
  markers = [],
  polylines = [],
  polygons = [],
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  ...mapProps
}: CityMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices().device;
  const { colorScheme } = useTheme();
  const isScreenFocused = useIsFocused();

  const userMarkers: MapMarker[] = userPosition
    ? [
        {
          id: 'user',
          position: userPosition,
          content: <UserDot />,
          accessibilityLabel: t('plan.map.userPosition'),
        },
      ]
    : [];
  const themedMarkers = [...userMarkers, ...markers].map(marker => ({
    ...marker,
    contentKey: `${colorScheme}:${marker.contentKey ?? ''}`,
  }));

  return (
    <MapView
      {...mapProps}
      style={style}
      padding={{ ...NO_PADDING, ...padding }}
      colorScheme={colorScheme}
      isInteractive={isInteractive}
      isScreenFocused={isScreenFocused}
      markers={themedMarkers}
      polylines={polylines}
      polygons={polygons}
    />
  );
}
