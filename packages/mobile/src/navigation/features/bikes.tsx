import { RideHistoryScreen } from '../../screens/bikes/summary/RideHistoryScreen';
import { RideSummaryScreen } from '../../screens/bikes/summary/RideSummaryScreen';
import { BikeScannerScreen } from '../../screens/bikes/unlock/BikeScannerScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../Stack';

export { BikesScreen as BikesTab } from '../../screens/bikes/BikesScreen';
export { CompactRideBanner } from '../../screens/bikes/ride/CompactRideBanner';
export { RideSync as BikesBackground } from '../../screens/bikes/ride/RideSync';

export const bikesScreens = (
  <>
    <Stack.Screen
      name="BikeScanner"
      component={BikeScannerScreen}
      options={MODAL_SCREEN_OPTIONS}
    />
    <Stack.Screen name="RideHistory" component={RideHistoryScreen} />
    <Stack.Screen name="RideSummary" component={RideSummaryScreen} />
  </>
);
