import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityMap } from '../../../components/map/CityMap';
import type {
  MapCamera,
  MapMarker,
  MapPoint,
  MapRegion,
} from '../../../device/MapView';
import type { BikeStation } from '../../../services/generated';
import { describeStation } from '../stations/describeStation';
import { hasBikes } from '../stations/stationRules';
import { clusterStations, type StationCluster } from './clusterStations';
import { ClusterPin, StationPin } from './StationPins';

const CLUSTER_ZOOM_STEP = 1.5;

interface StationMapProps {
  stations: BikeStation[];
  selectedStation?: BikeStation;
  position: MapPoint | null;
  bottomPadding: number;
  camera: MapCamera;
  onMoveCamera: (center: MapPoint, zoom?: number) => void;
  onSelectStation: (stationId: string | undefined) => void;
}

export function StationMap({
  stations,
  selectedStation,
  position,
  bottomPadding,
  camera,
  onMoveCamera,
  onSelectStation,
}: StationMapProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [region, setRegion] = useState<MapRegion>();

  const clusters = useMemo(() => {
    const otherStations = stations.filter(
      station => station !== selectedStation
    );
    return region ? clusterStations(otherStations, region) : [];
  }, [stations, selectedStation, region]);

  function createStationMarker(station: BikeStation): MapMarker {
    const isSelected = station === selectedStation;
    const accessibilityLabel = describeStation(t, station);
    return {
      id: `station-${station.stationId}`,
      position: station,
      content: <StationPin station={station} isSelected={isSelected} />,
      contentKey: [accessibilityLabel, station.isReturning, isSelected].join(),
      zIndex: isSelected ? 2 : 1,
      accessibilityLabel,
      onPress: () => onSelectStation(station.stationId),
    };
  }

  function createClusterMarker(cluster: StationCluster): MapMarker {
    const bikeCount = cluster.stations
      .filter(hasBikes)
      .reduce((total, station) => total + station.bikesAvailable, 0);
    return {
      id: `cluster-${cluster.anchor.stationId}`,
      position: cluster.anchor,
      content: <ClusterPin bikeCount={bikeCount} />,
      contentKey: String(bikeCount),
      zIndex: 1,
      accessibilityLabel: t('bikes.map.cluster', {
        count: cluster.stations.length,
        bikes: t('bikes.bikeCount', { count: bikeCount }),
      }),
      onPress: () =>
        onMoveCamera(cluster.anchor, region && region.zoom + CLUSTER_ZOOM_STEP),
    };
  }

  const markers = clusters.map(cluster =>
    cluster.stations.length > 1
      ? createClusterMarker(cluster)
      : createStationMarker(cluster.anchor)
  );
  if (selectedStation) markers.push(createStationMarker(selectedStation));

  return (
    <CityMap
      accessibilityLabel={t('bikes.map.label')}
      camera={camera}
      padding={{ top: insets.top, bottom: bottomPadding }}
      markers={markers}
      userPosition={position}
      onPress={() => onSelectStation(undefined)}
      onRegionChange={setRegion}
    />
  );
}
