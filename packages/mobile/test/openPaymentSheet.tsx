import { Button } from '../src/components';
import { PaymentSheet } from '../src/components/payment/PaymentSheet';
import { usePayment } from '../src/components/payment/usePayment';
import { useServices } from '../src/hooks/useServices';
import { createOrder } from '../src/services/orders';
import { createUser } from './fixtures';
import type { MockApi } from './mockApi';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

function Checkout({ onPaid }: { onPaid: () => void }) {
  const { api } = useServices();
  const payment = usePayment({
    key: 'two-tickets',
    type: 'ticket',
    lines: [{ label: 'Two tickets', amountMinor: 800 }],
    submitOrder: fields =>
      createOrder(api, { productId: 'timed-60', quantity: 2 }, fields),
    onPaid,
  });

  return (
    <>
      <Button label="Check out" onPress={payment.openSheet} />
      <PaymentSheet payment={payment} />
    </>
  );
}

/** Opens the payment sheet alone, for a purchase of 8.00 RON. */
export async function openPaymentSheet(api: MockApi) {
  const onPaid = jest.fn();
  const app = await renderApp(api, {
    user: createUser(),
    element: <Checkout onPaid={onPaid} />,
  });
  await pressButton('Check out');
  return { ...app, onPaid };
}
