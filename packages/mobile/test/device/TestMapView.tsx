// A map without a ground. Tests read its props from `getByTestId('map')` and
// send it `press`, `longPress` and `regionChange` events with `fireEvent`.
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import type { MapRegion, MapViewProps } from '../../src/device/MapView';

/** Every marker is in view, at a zoom level that shows single streets. */
const INITIAL_REGION: MapRegion = {
  south: -85,
  west: -180,
  north: 85,
  east: 180,
  zoom: 17,
};

export function TestMapView({ markers, ...props }: MapViewProps) {
  const reportInitialRegion = useEffectEvent(() =>
    props.onRegionChange?.(INITIAL_REGION)
  );
  useEffect(() => {
    reportInitialRegion();
  }, []);

  return (
    <View testID="map" {...props}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.id}`}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
