import { SelectedCardRow } from '../../../components/payment/SelectedCardRow';
import { usePayment } from '../../../components/payment/usePayment';
import { formatQuantity } from '../../../helpers/orderLines';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useServices } from '../../../hooks/useServices';
import type { Product } from '../../../services/generated';
import { createOrder } from '../../../services/orders';
import { useShowPurchase } from '../useShowPurchase';
import { BuyButton } from './BuyButton';
import { ProductPaymentSheet } from './ProductPaymentSheet';
import { QuantityRow } from './QuantityRow';

interface CheckoutProps {
  product: Product;
  quantity: number;
  onQuantityChange: (quantity: number) => void;
}

export function Checkout({
  product,
  quantity,
  onQuantityChange,
}: CheckoutProps) {
  const { api } = useServices();
  const { getLocalizedText } = useFormatters();
  const showPurchase = useShowPurchase();
  const isCompact = useIsShortScreen();
  const isSubscription = product.kind === 'subscription';

  const payment = usePayment({
    key: `product:${product.id}:${quantity}`,
    type: isSubscription ? 'subscription' : 'ticket',
    lines: [
      {
        label: formatQuantity(quantity, getLocalizedText(product.name)),
        detail: getLocalizedText(product.validityArea),
        amountMinor: quantity * product.priceMinor,
      },
    ],
    submitOrder: fields =>
      createOrder(api, { productId: product.id, quantity }, fields),
    onPaid: showPurchase,
  });

  return (
    <>
      {!isSubscription && (
        <QuantityRow
          quantity={quantity}
          isCompact={isCompact}
          onChange={onQuantityChange}
        />
      )}
      {!isCompact && <SelectedCardRow payment={payment} />}
      <BuyButton
        product={product}
        quantity={quantity}
        onPress={payment.openSheet}
      />
      <ProductPaymentSheet
        payment={payment}
        product={product}
        quantity={quantity}
      />
    </>
  );
}
