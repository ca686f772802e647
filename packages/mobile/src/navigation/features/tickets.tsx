import { TicketPurchaseScreen } from '../../screens/tickets/purchase/TicketPurchaseScreen';
import { SubscriptionViewScreen } from '../../screens/tickets/view/SubscriptionViewScreen';
import { TicketViewScreen } from '../../screens/tickets/view/TicketViewScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../Stack';

export { TicketsBackground } from '../../screens/tickets/TicketsBackground';
export { TicketsScreen as TicketsTab } from '../../screens/tickets/TicketsScreen';

export const ticketsScreens = (
  <>
    <Stack.Screen name="TicketPurchase" component={TicketPurchaseScreen} />
    <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
      <Stack.Screen name="TicketView" component={TicketViewScreen} />
      <Stack.Screen
        name="SubscriptionView"
        component={SubscriptionViewScreen}
      />
    </Stack.Group>
  </>
);
