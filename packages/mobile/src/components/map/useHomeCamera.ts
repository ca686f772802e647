import { useState } from 'react';
import type { MapCamera } from '../../device/MapView';
import { useCity } from '../../hooks/useCity';
import type { Coordinates } from '../../services/generated';

const RIDER_ZOOM = 15;
const CITY_ZOOM = 13.5;
/** Romania, for a first launch with neither a location nor a connection. */
const COUNTRY_CAMERA: MapCamera = { center: { lat: 45.9, lon: 25 }, zoom: 6 };

/** Centres on the rider's first fix, and then only when they ask. */
export function useHomeCamera(position: Coordinates | null) {
  const cityCentre = useCity()?.centre;
  const [riderCamera, setRiderCamera] = useState<MapCamera>();

  function centerOnRider() {
    if (!position) return;
    const revision = (riderCamera?.revision ?? 0) + 1;
    setRiderCamera({ center: position, zoom: RIDER_ZOOM, revision });
  }

  if (!riderCamera) centerOnRider();
  const cityCamera = cityCentre && { center: cityCentre, zoom: CITY_ZOOM };
  return { camera: riderCamera ?? cityCamera ?? COUNTRY_CAMERA, centerOnRider };
}
