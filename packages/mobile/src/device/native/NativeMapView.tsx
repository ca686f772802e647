// The map on react-native-maps: Apple Maps on iOS, Google Maps on Android.
import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  calculateSpan,
  calculateZoom,
  resolveCamera,
  type CameraPosition,
  type ViewportSize,
} from '../mapProjection';
import type { MapRegion, MapViewProps } from '../MapView';
import {
  CAMERA_ANIMATION_MS,
  getViewportSize,
  useCameraSync,
} from '../useCameraSync';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { NativeMapOverlays, toLatLng } from './NativeMapOverlays';

// On both platforms a region describes the area inside `mapPadding`.
function toNativeRegion(
  position: CameraPosition,
  viewport: ViewportSize
): Region {
  return { ...toLatLng(position.center), ...calculateSpan(position, viewport) };
}

function toMapRegion(region: Region, viewport: ViewportSize): MapRegion {
  return {
    south: region.latitude - region.latitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    zoom: calculateZoom(region.longitudeDelta, viewport.width),
  };
}

interface MeasuredMapProps extends MapViewProps {
  size: ViewportSize;
  isReady: boolean;
  onReady: () => void;
}

function MeasuredMap(props: MeasuredMapProps) {
  const { camera, size, padding, colorScheme, isInteractive, isReady } = props;
  const viewport = getViewportSize(size, padding);
  // Google Maps cannot fit a region when the padding leaves it no area.
  const bottomPadding = size.height - padding.top - viewport.height;
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() =>
    toNativeRegion(resolveCamera(camera, viewport), viewport)
  );
  const latestRegion = useRef(initialRegion);

  function moveCamera(position: CameraPosition, isAnimated: boolean) {
    latestRegion.current = toNativeRegion(position, viewport);
    mapRef.current?.animateToRegion(
      latestRegion.current,
      isAnimated && !isMotionReduced ? CAMERA_ANIMATION_MS : 0
    );
  }

  function reportRegion(region: Region) {
    latestRegion.current = region;
    props.onRegionChange?.(toMapRegion(region, viewport));
  }

  // Android rebuilds the map each time its screen is shown again, from the
  // camera that it had when the screen was hidden.
  function handleReady() {
    if (isReady) mapRef.current?.animateToRegion(latestRegion.current, 0);
    reportRegion(latestRegion.current);
    props.onReady();
  }

  const recordRiderMove = useCameraSync({
    camera,
    viewport,
    isReady,
    moveCamera,
  });

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={initialRegion}
      mapPadding={{ ...padding, bottom: bottomPadding }}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={handleReady}
      onRegionChangeComplete={reportRegion}
      // Apple Maps never sets `isGesture` on a region change.
      onPanDrag={recordRiderMove}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress?.();
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        props.onLongPress?.({
          lat: coordinate.latitude,
          lon: coordinate.longitude,
        })
      }
    >
      <NativeMapOverlays {...props} />
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps) {
  const [size, setSize] = useState<ViewportSize>();
  const [isReady, setIsReady] = useState(false);
  // On Android, a map that is hidden before it is ready never draws an overlay.
  const isMounted = isReady || props.isScreenFocused;

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // Google Maps throws when it fits a region into a view without an area.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map"
      style={props.style}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      onLayout={updateSize}
    >
      {size && isMounted && (
        <MeasuredMap
          {...props}
          size={size}
          isReady={isReady}
          onReady={() => setIsReady(true)}
        />
      )}
    </View>
  );
}
