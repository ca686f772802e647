import { PaymentRecovery } from '../../components/payment/PaymentRecovery';
import { useActiveTickets } from '../../hooks/useActiveTickets';
import { useSubscriptions } from '../../hooks/useSubscriptions';
import type { Order } from '../../services/generated';
import { useShowPurchase } from './useShowPurchase';

/** Keeps the stored tickets current on every tab, and settles interrupted payments. */
export function TicketsBackground() {
  const showPurchase = useShowPurchase();
  useActiveTickets();
  useSubscriptions();

  function handleRecovered(order: Order) {
    if (order.type === 'ticket' || order.type === 'subscription')
      showPurchase(order);
  }

  return <PaymentRecovery onRecovered={handleRecovered} />;
}
