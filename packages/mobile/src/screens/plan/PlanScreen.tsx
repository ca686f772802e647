// The Plan tab: one map under a sheet that holds the form, a pin or the results.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountButton } from '../../components';
import { LocateButton } from '../../components/map/LocateButton';
import { MapTopBar } from '../../components/map/MapTopBar';
import { useHomeCamera } from '../../components/map/useHomeCamera';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocation } from '../../hooks/useLocation';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/params';
import type { Coordinates, Journey } from '../../services/generated';
import { spacing } from '../../theme';
import { ContentSheet } from './ContentSheet';
import { EndpointsCard } from './form/EndpointsCard';
import { PinPanel } from './form/PinPanel';
import { StartPanel } from './form/StartPanel';
import { TimeSheet } from './form/TimeSheet';
import { fixRequestTime } from './journeyFacts';
import { ResultsPanel } from './results/ResultsPanel';
import { RouteMap } from './route/RouteMap';
import { PlaceSearchSheet, type SearchTarget } from './search/PlaceSearchSheet';
import { useJourneys } from './useJourneys';
import { useTripForm, type EndpointField } from './useTripForm';

const SHEET_RESTING_FRACTION = 0.47;

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>) {
  const { position } = useLocation();
  const { clock } = useServices();
  const trip = useTripForm();
  const query = useJourneys(trip.request, trip.inputKey);
  const { camera, centerOnRider } = useHomeCamera(position);
  const [selectedJourneyId, setSelectedJourneyId] = useState<string>();
  const [pin, setPin] = useState<Coordinates | null>(null);
  const [searchTarget, setSearchTarget] = useState<SearchTarget>({});
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const { from: origin, to: destination } = trip.labels;
  const hasEndpoints = origin !== null && destination !== null;
  const selectedJourney =
    query.data?.find(({ id }) => id === selectedJourneyId) ?? query.data?.[0];

  const hasNoResults = hasEndpoints && !selectedJourney && !query.isPending;

  const removePin = () => setPin(null);
  const editTime = () => setIsTimeSheetOpen(true);
  const editField = (field: EndpointField) => setSearchTarget({ field });
  useBackButton(hasEndpoints || pin !== null, pin ? removePin : trip.resetTrip);

  function openJourney(journey: Journey) {
    if (!trip.request || !hasEndpoints) return;
    const request = fixRequestTime(trip.request, journey, clock.getNowMs());
    setSelectedJourneyId(journey.id);
    navigation.navigate('JourneyDetail', {
      journey,
      request,
      origin,
      destination,
    });
  }

  function renderPanel() {
    if (pin) return <PinPanel point={pin} trip={trip} onClose={removePin} />;
    if (!hasEndpoints) {
      return (
        <StartPanel
          trip={trip}
          onSearch={setSearchTarget}
          onEditTime={editTime}
        />
      );
    }
    return (
      <ResultsPanel
        trip={trip}
        query={query}
        selectedJourney={selectedJourney}
        onOpenJourney={openJourney}
        onEditField={editField}
        onEditTime={editTime}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <RouteMap
        origin={trip.points.from}
        destination={trip.points.to}
        pin={pin}
        legs={selectedJourney?.legs ?? []}
        camera={trip.request ? undefined : camera}
        topInset={topBarHeight}
        bottomInset={sheetHeight}
        onPress={removePin}
        onLongPress={setPin}
      />
      <MapTopBar
        right={!hasEndpoints && <AccountButton isFloating />}
        onLayout={({ nativeEvent }) =>
          setTopBarHeight(nativeEvent.layout.height)
        }
      >
        {hasEndpoints && (
          <EndpointsCard
            trip={trip}
            onEditField={editField}
            onBack={trip.resetTrip}
          />
        )}
      </MapTopBar>
      <ContentSheet
        restingFraction={pin || hasNoResults ? 1 : SHEET_RESTING_FRACTION}
        contentKey={pin ? 'pin' : String(hasEndpoints)}
        topInset={topBarHeight + spacing.s}
        floatingControls={
          position && !hasEndpoints && <LocateButton onPress={centerOnRider} />
        }
        // The map stays still under a pin that was just dropped.
        onHeightChange={pin ? undefined : setSheetHeight}
      >
        {renderPanel()}
      </ContentSheet>
      <PlaceSearchSheet
        trip={trip}
        target={searchTarget}
        onTargetChange={setSearchTarget}
      />
      <TimeSheet
        isOpen={isTimeSheetOpen}
        time={trip.time}
        onSubmit={time => trip.updateValues({ time })}
        onClose={() => setIsTimeSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
