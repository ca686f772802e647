// The preview's map: MapLibre, drawing the dev server's OpenStreetMap data.
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { CameraPosition } from '../../../src/device/mapProjection';
import type { MapPoint, MapViewProps } from '../../../src/device/MapView';
import {
  CAMERA_ANIMATION_MS,
  getViewportSize,
  useCameraSync,
} from '../../../src/device/useCameraSync';
import {
  createMap,
  isSoftwareRendered,
  listenForPresses,
  readRegion,
  ZOOM_OFFSET,
} from './createMap';
import { createMapStyle, toLngLat } from './mapStyle';
import { PreviewMarker } from './PreviewMarker';

/** End-to-end tests wait for `data-idle="true"` before they look at the map. */
function publishIdleState(map: MapLibreMap) {
  const setIdle = (isIdle: boolean) =>
    map.getContainer().setAttribute('data-idle', String(isIdle));
  map.on('idle', () => setIdle(true));
  for (const type of ['movestart', 'dataloading', 'render'] as const) {
    map.on(type, () => setIdle(false));
  }
}

export function PreviewMapView(props: MapViewProps) {
  const { camera, padding, colorScheme, polygons, polylines } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const canAnimate = useRef(false);
  const [map, setMap] = useState<MapLibreMap>();
  const [size, setSize] = useState({ width: 0, height: 0 });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab is laid out without an area.
    if (layout.width > 0) setSize(layout);
  }

  function moveCamera({ center, zoom }: CameraPosition, isAnimated: boolean) {
    map?.easeTo({
      center: toLngLat(center),
      zoom: zoom - ZOOM_OFFSET,
      padding,
      duration: isAnimated && canAnimate.current ? CAMERA_ANIMATION_MS : 0,
    });
  }

  const recordRiderMove = useEffectEvent(
    useCameraSync({
      camera,
      viewport: getViewportSize(size, padding),
      isReady: map !== undefined && size.width > 0,
      moveCamera,
    })
  );
  const createStyle = useEffectEvent(() => createMapStyle(props));
  const reportPress = useEffectEvent(() => props.onPress?.());
  const reportLongPress = useEffectEvent((position: MapPoint) =>
    props.onLongPress?.(position)
  );
  const reportRegion = useEffectEvent((movedMap: MapLibreMap) =>
    props.onRegionChange?.(readRegion(movedMap))
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current, createStyle());
    canAnimate.current = !isSoftwareRendered(newMap);
    publishIdleState(newMap);
    listenForPresses(newMap, {
      onPress: () => reportPress(),
      onLongPress: position => reportLongPress(position),
    });
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('movestart', ({ originalEvent }) => {
      if (originalEvent) recordRiderMove();
    });
    newMap.on('moveend', () => reportRegion(newMap));
    return () => newMap.remove();
  }, []);

  const styleKey = JSON.stringify([colorScheme, polygons, polylines]);
  useEffect(() => {
    map?.setStyle(createStyle());
  }, [map, styleKey]);

  return (
    <View style={props.style} onLayout={updateSize}>
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        data-testid="map"
        data-color-scheme={colorScheme}
        style={{
          position: 'absolute',
          inset: 0,
          pointerEvents: props.isInteractive ? 'auto' : 'none',
        }}
      />
      {map &&
        props.markers.map(marker => (
          <PreviewMarker key={marker.id} map={map} marker={marker} />
        ))}
    </View>
  );
}
