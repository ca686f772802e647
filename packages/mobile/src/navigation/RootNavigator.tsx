import { useAppStore } from '../hooks/useAppStore';
import {
  AccountBackground,
  accountScreens,
  pendingDeletionScreens,
} from './features/account';
import {
  AuthBackground,
  emailLinkScreens,
  guestScreens,
} from './features/auth';
import { BikesBackground, bikesScreens } from './features/bikes';
import { DeparturesBackground, departuresScreens } from './features/departures';
import { ParkingBackground, parkingScreens } from './features/parking';
import { planScreens } from './features/plan';
import { TicketsBackground, ticketsScreens } from './features/tickets';
import { walletScreens } from './features/wallet';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const isGuest = useAppStore('session', ({ user }) => user === null);
  const isDeletionPending = useAppStore('session', ({ user }) =>
    Boolean(user?.deletionRequestedAt)
  );

  // Signing in removes `guestScreens`, which uncovers the screen that opened them.
  const appScreens = (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {planScreens}
      {departuresScreens}
      {ticketsScreens}
      {walletScreens}
      {bikesScreens}
      {parkingScreens}
      {accountScreens}
      {emailLinkScreens}
      {isGuest && guestScreens}
    </>
  );

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isDeletionPending ? pendingDeletionScreens : appScreens}
      </Stack.Navigator>
      <AuthBackground />
      <AccountBackground />
      <DeparturesBackground />
      <TicketsBackground />
      <BikesBackground />
      <ParkingBackground />
    </>
  );
}
