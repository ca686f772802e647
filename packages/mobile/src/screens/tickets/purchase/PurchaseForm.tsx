import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { OfflineBanner, StackScreen } from '../../../components';
import { SelectedCardRow } from '../../../components/payment/SelectedCardRow';
import { usePayment } from '../../../components/payment/usePayment';
import { formatQuantity } from '../../../helpers/orderLines';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { Product } from '../../../services/generated';
import { createOrder } from '../../../services/orders';
import { useShowPurchase } from '../useShowPurchase';
import { BuyButton } from './BuyButton';
import { Catalogue } from './Catalogue';
import { ProductPaymentSheet } from './ProductPaymentSheet';
import { QuantityRow } from './QuantityRow';

/** The height, in points at the default text size, that the full footer needs. */
const MIN_FULL_FOOTER_HEIGHT = 700;

interface PurchaseFormProps {
  products: Product[];
  product: Product;
  quantity: number;
  onChange: (selection: { productId?: string; quantity?: number }) => void;
}

export function PurchaseForm({
  products,
  product,
  quantity,
  onChange,
}: PurchaseFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { getLocalizedText } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const showPurchase = useShowPurchase();
  const isCompact = height / fontScale < MIN_FULL_FOOTER_HEIGHT;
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

  const footer = (
    <>
      {!isSubscription && (
        <QuantityRow
          quantity={quantity}
          isCompact={isCompact}
          onChange={value => onChange({ quantity: value })}
        />
      )}
      {!isCompact && <SelectedCardRow payment={payment} />}
      <BuyButton
        product={product}
        quantity={quantity}
        onPress={payment.openSheet}
      />
    </>
  );

  return (
    <StackScreen title={t('tickets.purchase.title')} footer={footer}>
      <OfflineBanner message={t('tickets.purchase.offline')} />
      <Catalogue
        products={products}
        selectedId={product.id}
        onSelect={productId => onChange({ productId })}
      />
      <ProductPaymentSheet
        payment={payment}
        product={product}
        quantity={quantity}
      />
    </StackScreen>
  );
}
