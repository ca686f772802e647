// Floats the open ride over the map, in place of the station sheet.
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Position } from '../../../device/LocationService';
import { useSignInGate } from '../../../hooks/useSignInGate';
import type { BikeRide, BikeStation } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';
import type { BikeStationsQuery } from '../stations/useBikeStations';
import { UnlockingCard } from '../unlock/UnlockingCard';
import { EndRideSheet } from './EndRideSheet';
import { RideCard } from './RideCard';

interface RidePanelProps {
  ride: BikeRide;
  query: BikeStationsQuery;
  selectedStation?: BikeStation;
  position: Position | null;
  floatingControls: ReactNode;
  onSelectStation: (stationId: string) => void;
  onHeightChange: (height: number) => void;
}

export function RidePanel({ ride, query, position, ...props }: RidePanelProps) {
  const styles = useStyles();
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const openEndSheet = useSignInGate('bike', () => setIsEndSheetOpen(true));

  return (
    <View style={styles.panel}>
      <View style={styles.controls}>{props.floatingControls}</View>
      <ScrollView
        bounces={false}
        style={styles.card}
        onLayout={({ nativeEvent: { layout } }) =>
          props.onHeightChange(layout.height + spacing.l)
        }
      >
        {ride.startedAt ? (
          <RideCard
            ride={ride}
            startedAt={ride.startedAt}
            stations={query.data?.items ?? []}
            selectedStation={props.selectedStation}
            position={position}
            onEndRide={openEndSheet}
          />
        ) : (
          <UnlockingCard ride={ride} />
        )}
      </ScrollView>
      <EndRideSheet
        isOpen={isEndSheetOpen}
        rideId={ride.id}
        query={query}
        position={position}
        onShowStation={props.onSelectStation}
        onClose={() => setIsEndSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  panel: {
    position: 'absolute',
    right: spacing.l,
    bottom: spacing.l,
    left: spacing.l,
    maxHeight: '82%',
    gap: spacing.l,
    pointerEvents: 'box-none',
  },
  controls: { alignSelf: 'flex-end', marginRight: spacing.xs },
  card: {
    flexGrow: 0,
    borderRadius: radius.activeCard,
    boxShadow: shadows.floating,
  },
}));
