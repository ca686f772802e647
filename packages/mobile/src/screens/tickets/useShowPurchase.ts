import { useNavigation } from '@react-navigation/native';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServices } from '../../hooks/useServices';
import type { Order } from '../../services/generated';

/** Returns a function that opens what a paid order bought, above the Tickets tab. */
export function useShowPurchase() {
  const navigation = useNavigation();
  const { stores } = useServices();
  const openTab = useOpenTab();

  return (order: Order) => {
    const { tickets, subscriptions } = stores.tickets.getState();
    const ticket = tickets.find(
      ({ orderId, status }) => orderId === order.id && status === 'active'
    );
    const subscription = subscriptions.find(
      ({ orderId }) => orderId === order.id
    );

    openTab('Tickets');
    if (ticket) navigation.navigate('TicketView', { ticketId: ticket.id });
    if (subscription)
      navigation.navigate('SubscriptionView', {
        subscriptionId: subscription.id,
      });
  };
}
