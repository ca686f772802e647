// Ends a ride by hand, at a station found by location or picked from a list.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  OfflineBanner,
  QueryFallback,
  Sheet,
  Text,
} from '../../../components';
import type { Position } from '../../../device/LocationService';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { endBikeRide } from '../../../services/bikes';
import {
  isPositionPrecise,
  listReturnStations,
} from '../stations/stationRules';
import type { BikeStationsQuery } from '../stations/useBikeStations';
import { NoStationNotice } from './NoStationNotice';
import {
  NearbyStationChoice,
  StationSearchChoice,
} from './ReturnStationChoice';
import { useRideMutation } from './useRideMutation';

interface EndRideSheetProps {
  isOpen: boolean;
  rideId: string;
  query: BikeStationsQuery;
  position: Position | null;
  onShowStation: (stationId: string) => void;
  onClose: () => void;
}

export function EndRideSheet({
  rideId,
  query,
  position,
  onShowStation,
  ...props
}: EndRideSheetProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const [chosenId, setChosenId] = useState<string>();
  const mutation = useRideMutation((stationId: string) =>
    endBikeRide(api, rideId, stationId)
  );

  const origin = position && isPositionPrecise(position) ? position : null;
  const sheetProps = {
    ...props,
    title: t('bikes.end.title'),
    isFullHeight: !origin,
  };
  // A closed sheet skips sorting the stations on each position update.
  if (!props.isOpen || !query.data) {
    return (
      <Sheet {...sheetProps}>
        <QueryFallback query={query} isCompact />
      </Sheet>
    );
  }

  const stations = listReturnStations(query.data.items, origin);
  if (origin && stations.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <NoStationNotice
          stations={query.data.items}
          position={origin}
          onShowStation={stationId => {
            props.onClose();
            onShowStation(stationId);
          }}
        />
      </Sheet>
    );
  }

  const defaultStation = origin ? stations[0] : undefined;
  const station =
    stations.find(item => item.stationId === chosenId) ?? defaultStation;
  const StationChoice = origin ? NearbyStationChoice : StationSearchChoice;
  const confirmButton = (
    <Button
      label={t('bikes.end.confirm')}
      isDisabled={!station || !isOnline}
      isLoading={mutation.isPending}
      onPress={() => {
        if (station)
          mutation.mutate(station.stationId, { onError: showErrorToast });
      }}
    />
  );

  return (
    <Sheet
      {...sheetProps}
      isDismissible={!mutation.isPending}
      footer={confirmButton}
    >
      <Text variant="label" color="textSecondary">
        {t('bikes.end.instruction')}
      </Text>
      <OfflineBanner message={t('bikes.ride.offline')} />
      <StationChoice
        stations={stations}
        selectedId={station?.stationId}
        onSelect={setChosenId}
      />
    </Sheet>
  );
}
