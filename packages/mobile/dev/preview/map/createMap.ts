import {
  Map as MapLibreMap,
  setWorkerUrl,
  type LngLat,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapPoint, MapRegion } from '../../../src/device/MapView';

const LONG_PRESS_MS = 500;

/** MapLibre's tiles are 512 points wide, so its zoom levels are one lower. */
export const ZOOM_OFFSET = 1;

interface PressHandlers {
  onPress: () => void;
  onLongPress: (position: MapPoint) => void;
}

setWorkerUrl(workerUrl);

export function createMap(
  container: HTMLElement,
  style: StyleSpecification
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style,
    minZoom: 3,
    maxZoom: 18,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.on('error', event => {
    // The stub API serves no city data, which leaves a plain ground.
    if (!('sourceId' in event)) console.error(event.error);
  });
  return map;
}

/** Without a GPU a frame takes so long that an animation only delays the result. */
export function isSoftwareRendered(map: MapLibreMap): boolean {
  const context = map.getCanvas().getContext('webgl2');
  const info = context?.getExtension('WEBGL_debug_renderer_info');
  const renderer: unknown =
    info && context?.getParameter(info.UNMASKED_RENDERER_WEBGL);
  return /SwiftShader|llvmpipe/.test(String(renderer));
}

export function readRegion(map: MapLibreMap): MapRegion {
  const bounds = map.getBounds();
  return {
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}

/** MapLibre has no long-press event. */
export function listenForPresses(map: MapLibreMap, handlers: PressHandlers) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function cancelLongPress() {
    clearTimeout(timer);
  }

  function startPress({ lngLat }: { lngLat: LngLat }) {
    cancelLongPress();
    isLongPress = false;
    timer = setTimeout(() => {
      isLongPress = true;
      handlers.onLongPress({ lat: lngLat.lat, lon: lngLat.lng });
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const type of ['mouseup', 'touchend', 'movestart', 'remove'] as const) {
    map.on(type, cancelLongPress);
  }
  map.on('click', ({ originalEvent }) => {
    const isOnGround = originalEvent.target === map.getCanvas();
    if (isOnGround && !isLongPress) handlers.onPress();
  });
}
