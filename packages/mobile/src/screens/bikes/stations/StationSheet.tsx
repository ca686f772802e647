// The sheet over the map: the list of stations, or the selected one.
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MAP_SHEET_HANDLE_HEIGHT,
  MapSheet,
} from '../../../components/map/MapSheet';
import type { MapPoint } from '../../../device/MapView';
import type { BikeStation } from '../../../services/generated';
import { spacing } from '../../../theme';
import { StationDetail } from './StationDetail';
import { StationList } from './StationList';
import type { BikeStationsQuery } from './useBikeStations';

const COLLAPSED_HEIGHT = 80;
const LIST_HEIGHT_FRACTION = 0.36;
const EMPTY_LIST_HEIGHT = 320;
const INITIAL_DETAIL_HEIGHT = 280;

interface StationSheetProps {
  query: BikeStationsQuery;
  selectedStation?: BikeStation;
  position: MapPoint | null;
  floatingControls: ReactNode;
  onSelectStation: (stationId: string | undefined) => void;
  onHeightChange: (height: number) => void;
}

export function StationSheet({
  query,
  selectedStation,
  position,
  onSelectStation,
  ...sheetProps
}: StationSheetProps) {
  const windowHeight = useWindowDimensions().height;
  const [detailHeight, setDetailHeight] = useState(INITIAL_DETAIL_HEIGHT);
  const isFocused = useIsFocused();

  const isListEmpty = !query.isLoading && !query.data?.items.length;
  const listHeight = isListEmpty
    ? EMPTY_LIST_HEIGHT
    : windowHeight * LIST_HEIGHT_FRACTION;
  const openHeights = selectedStation
    ? [detailHeight + MAP_SHEET_HANDLE_HEIGHT]
    : [listHeight, windowHeight];

  return (
    <MapSheet
      {...sheetProps}
      snapHeights={[COLLAPSED_HEIGHT, ...openHeights]}
      resetKey={`${selectedStation?.stationId}:${isFocused}`}
    >
      {selectedStation && query.data ? (
        <BottomSheetScrollView>
          <View
            style={styles.detail}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.height > 0) setDetailHeight(layout.height);
            }}
          >
            <StationDetail
              station={selectedStation}
              stationList={query.data}
              position={position}
              onSelectStation={onSelectStation}
            />
          </View>
        </BottomSheetScrollView>
      ) : (
        <StationList
          query={query}
          position={position}
          onSelectStation={onSelectStation}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  detail: {
    gap: spacing.m,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.m,
  },
});
