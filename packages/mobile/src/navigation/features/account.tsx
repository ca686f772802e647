import { AccountScreen } from '../../screens/account/AccountScreen';
import { DeleteDataScreen } from '../../screens/account/deletion/DeleteDataScreen';
import { DeletionRequestedScreen } from '../../screens/account/deletion/DeletionRequestedScreen';
import { PendingDeletionScreen } from '../../screens/account/deletion/PendingDeletionScreen';
import { AttributionScreen } from '../../screens/account/legal/AttributionScreen';
import { LegalScreen } from '../../screens/account/legal/LegalScreen';
import { ChangeEmailScreen } from '../../screens/account/profile/ChangeEmailScreen';
import { PasswordScreen } from '../../screens/account/profile/PasswordScreen';
import { ProfileScreen } from '../../screens/account/profile/ProfileScreen';
import { AddVehicleScreen } from '../../screens/account/vehicles/AddVehicleScreen';
import { VehiclesScreen } from '../../screens/account/vehicles/VehiclesScreen';
import { Stack } from '../Stack';

export { AccountSync as AccountBackground } from '../../screens/account/AccountSync';

export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
    <Stack.Screen name="Attribution" component={AttributionScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen
      name="DeletionRequested"
      component={DeletionRequestedScreen}
    />
  </>
);

export const pendingDeletionScreens = (
  <Stack.Screen name="PendingDeletion" component={PendingDeletionScreen} />
);
