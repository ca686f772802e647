// Turns the declarative `camera` of MapViewProps into moves of a map library.
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  resolveCamera,
  type CameraPosition,
  type ViewportSize,
} from './mapProjection';
import type { MapCamera, MapPadding } from './MapView';

const MIN_VIEWPORT_POINTS = 48;

export const CAMERA_ANIMATION_MS = 350;

interface CameraSyncOptions {
  camera: MapCamera;
  viewport: ViewportSize;
  isReady: boolean;
  moveCamera: (position: CameraPosition, isAnimated: boolean) => void;
}

/** Returns the part of a map of `size` that `padding` leaves uncovered. */
export function getViewportSize(
  size: ViewportSize,
  { top, right, bottom, left }: MapPadding
): ViewportSize {
  return {
    width: Math.max(size.width - left - right, MIN_VIEWPORT_POINTS),
    height: Math.max(size.height - top - bottom, MIN_VIEWPORT_POINTS),
  };
}

/** Returns a callback for the map to call when the rider moves it. */
export function useCameraSync(options: CameraSyncOptions): () => void {
  const { camera, viewport, isReady } = options;
  const cameraKey = JSON.stringify(camera);
  const appliedCameraKey = useRef<string>(undefined);
  const wasMovedByRider = useRef(false);

  const applyCamera = useEffectEvent(() => {
    const isSameCamera = appliedCameraKey.current === cameraKey;
    if (isSameCamera && wasMovedByRider.current) return;

    const isAnimated = appliedCameraKey.current !== undefined;
    options.moveCamera(resolveCamera(camera, viewport), isAnimated);
    appliedCameraKey.current = cameraKey;
    wasMovedByRider.current = false;
  });

  useEffect(() => {
    if (isReady) applyCamera();
  }, [isReady, cameraKey, viewport.width, viewport.height]);

  return () => {
    wasMovedByRider.current = true;
  };
}
