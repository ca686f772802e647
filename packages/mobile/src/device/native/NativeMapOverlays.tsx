import { useEffect, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import type { MapMarker, MapPoint, MapViewProps } from '../MapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_REDRAW_WINDOW_MS = 300;

export function toLatLng(point: MapPoint): LatLng {
  return { latitude: point.lat, longitude: point.lon };
}

/** Android takes the gap between dots in pixels, iOS their pitch in points. */
function getDotPattern(width: number): number[] {
  return Platform.OS === 'android'
    ? [1, PixelRatio.getPixelSizeForLayoutSize(width)]
    : [1, width * 2];
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  const { contentKey = '' } = marker;
  const [drawnContentKey, setDrawnContentKey] = useState<string>();

  // Android copies a tracked marker to a bitmap on every frame, so tracking
  // lasts only until changed content has been laid out.
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnContentKey(contentKey),
      MARKER_REDRAW_WINDOW_MS
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnContentKey !== contentKey}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function NativeMapOverlays({
  markers,
  polylines,
  polygons,
}: Pick<MapViewProps, 'markers' | 'polylines' | 'polygons'>) {
  return (
    <>
      {polygons.map(polygon => (
        <Polygon
          key={polygon.id}
          coordinates={polygon.outline.map(toLatLng)}
          holes={polygon.holes?.map(hole => hole.map(toLatLng))}
          fillColor={polygon.fillColor}
          strokeColor={polygon.strokeColor}
          strokeWidth={polygon.strokeWidth}
        />
      ))}
      {polylines.map((polyline, index) => (
        <Polyline
          key={polyline.id}
          coordinates={polyline.points.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineCap="round"
          lineJoin="round"
          lineDashPattern={
            polyline.isDotted ? getDotPattern(polyline.width) : undefined
          }
          zIndex={index + 1}
        />
      ))}
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </>
  );
}
