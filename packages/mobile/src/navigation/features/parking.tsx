import { ParkingHistoryScreen } from '../../screens/parking/history/ParkingHistoryScreen';
import { ParkAnotherVehicleScreen } from '../../screens/parking/ParkAnotherVehicleScreen';
import { Stack } from '../Stack';

export { ParkingBackground } from '../../screens/parking/ParkingBackground';
export { ParkingScreen as ParkingTab } from '../../screens/parking/ParkingScreen';

export const parkingScreens = (
  <>
    <Stack.Screen
      name="ParkAnotherVehicle"
      component={ParkAnotherVehicleScreen}
    />
    <Stack.Screen name="ParkingHistory" component={ParkingHistoryScreen} />
  </>
);
