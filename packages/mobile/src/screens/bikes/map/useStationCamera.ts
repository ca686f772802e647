import { useState } from 'react';
import { useHomeCamera } from '../../../components/map/useHomeCamera';
import type { MapCamera, MapPoint } from '../../../device/MapView';
import type { BikeStation } from '../../../services/generated';

const STATION_ZOOM = 15.5;

/** Starts at the rider or the city's centre, and moves to each selected station. */
export function useStationCamera(
  position: MapPoint | null,
  selectedStation: BikeStation | undefined
) {
  const home = useHomeCamera(position);
  const [camera, setCamera] = useState<MapCamera>();
  const [centeredStationId, setCenteredStationId] = useState<string>();

  function moveCamera({ lat, lon }: MapPoint, zoom = STATION_ZOOM) {
    const revision = (camera?.revision ?? 0) + 1;
    setCamera({ center: { lat, lon }, zoom, revision });
  }

  function centerOnRider() {
    setCamera(undefined);
    home.centerOnRider();
  }

  if (selectedStation?.stationId !== centeredStationId) {
    setCenteredStationId(selectedStation?.stationId);
    if (selectedStation) moveCamera(selectedStation);
  }
  return { camera: camera ?? home.camera, moveCamera, centerOnRider };
}
