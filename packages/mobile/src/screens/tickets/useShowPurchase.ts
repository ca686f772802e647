import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Order } from '../../services/generated';

/** Returns a function that opens what a paid order bought, above the Tickets tab. */
export function useShowPurchase() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stores } = useServices();
  const { showToast } = useToast();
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
    if (ticket) {
      navigation.navigate('TicketView', { ticketId: ticket.id });
    } else if (subscription) {
      navigation.navigate('SubscriptionView', {
        subscriptionId: subscription.id,
      });
    } else {
      showToast({
        tone: 'accent',
        title: t('wallet.payment.paid'),
        message: t('tickets.purchase.downloading'),
      });
    }
  };
}
