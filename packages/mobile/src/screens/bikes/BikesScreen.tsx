import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountButton } from '../../components';
import { LocateButton } from '../../components/map/LocateButton';
import { MapTopBar } from '../../components/map/MapTopBar';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocation } from '../../hooks/useLocation';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/params';
import type { BikeRide } from '../../services/generated';
import { StationMap } from './map/StationMap';
import { useStationCamera } from './map/useStationCamera';
import { RidePanel } from './ride/RidePanel';
import { isRideOpen } from './ride/rideRules';
import { useTrackedRide } from './ride/useTrackedRide';
import { StationSheet } from './stations/StationSheet';
import { useBikeStations } from './stations/useBikeStations';
import { RideFailureSheet } from './unlock/RideFailureSheet';

type BikesScreenProps = TabScreenProps<'Bikes'>;

/** Deselects the start station when the ride begins, and opens the summary when it ends. */
function useRideNavigation(
  navigation: BikesScreenProps['navigation'],
  ride: BikeRide | null
) {
  const { stores } = useServices();
  const isFocused = useIsFocused();
  const isRiding = ride?.status === 'riding';
  const endedRideId = ride?.status === 'ended' ? ride.id : undefined;

  useEffect(() => {
    if (isRiding) navigation.setParams({ stationId: undefined });
  }, [isRiding, navigation]);

  useEffect(() => {
    if (!isFocused || !endedRideId) return;
    stores.bikes.setState({ isAcknowledged: true });
    navigation.navigate('RideSummary', { rideId: endedRideId });
  }, [isFocused, endedRideId, navigation, stores]);
}

export function BikesScreen({ navigation, route }: BikesScreenProps) {
  const query = useBikeStations();
  const { position } = useLocation();
  const ride = useTrackedRide();
  const [panelHeight, setPanelHeight] = useState(0);

  const stations = query.data?.items ?? [];
  const selectedStation = stations.find(
    station => station.stationId === route.params?.stationId
  );
  const selectStation = (stationId: string | undefined) =>
    navigation.setParams({ stationId });

  const { camera, moveCamera, centerOnRider } = useStationCamera(
    position,
    selectedStation
  );
  useRideNavigation(navigation, ride);
  useBackButton(selectedStation !== undefined, () => selectStation(undefined));

  const panelProps = {
    query,
    selectedStation,
    position,
    floatingControls: position && <LocateButton onPress={centerOnRider} />,
    onSelectStation: selectStation,
    onHeightChange: setPanelHeight,
  };

  return (
    <View style={styles.screen}>
      <StationMap
        stations={stations}
        selectedStation={selectedStation}
        position={position}
        bottomPadding={panelHeight}
        camera={camera}
        onMoveCamera={moveCamera}
        onSelectStation={selectStation}
      />
      <MapTopBar right={<AccountButton isFloating />} />
      {ride && isRideOpen(ride) ? (
        <RidePanel ride={ride} {...panelProps} />
      ) : (
        <StationSheet {...panelProps} />
      )}
      <RideFailureSheet />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
