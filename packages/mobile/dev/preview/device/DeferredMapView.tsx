import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../src/device/MapView';
import { PreviewMapView } from '../map/PreviewMapView';

const FOCUS_DELAY_MS = 150;

/** Starts WebGL, which is slow without a GPU, only on a screen that stays focused. */
export function DeferredMapView(props: MapViewProps) {
  const isFocused = useIsFocused();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setIsStarted(true), FOCUS_DELAY_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isFocused]);

  return isStarted ? (
    <PreviewMapView {...props} />
  ) : (
    <View style={props.style} />
  );
}
