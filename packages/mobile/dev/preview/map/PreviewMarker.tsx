import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import type { MapMarker } from '../../../src/device/MapView';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function PreviewMarker({ map, marker }: PreviewMarkerProps) {
  const { position, zIndex = 0, accessibilityLabel, onPress } = marker;
  const [anchor] = useState(
    () => new Marker({ element: document.createElement('div') })
  );

  useEffect(() => {
    anchor.setLngLat([position.lon, position.lat]);
    anchor.getElement().style.setProperty('z-index', String(zIndex));
  }, [anchor, position.lat, position.lon, zIndex]);

  useEffect(() => {
    anchor.addTo(map);
    return () => {
      anchor.remove();
    };
  }, [anchor, map]);

  return createPortal(
    onPress ? (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
      >
        {marker.content}
      </Pressable>
    ) : (
      <View
        role="img"
        aria-label={accessibilityLabel}
        aria-hidden={!accessibilityLabel}
      >
        {marker.content}
      </View>
    ),
    anchor.getElement()
  );
}
