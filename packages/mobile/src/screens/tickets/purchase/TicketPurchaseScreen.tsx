import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  StackScreen,
} from '../../../components';
import { useProducts } from '../../../hooks/useProducts';
import type { StackScreenProps } from '../../../navigation/params';
import { radius } from '../../../theme';
import { Catalogue } from './Catalogue';
import { Checkout } from './Checkout';

const SKELETON_CARD_COUNT = 4;

/** The selection lives in the route's params, so it is intact after Sign-in. */
export function TicketPurchaseScreen({
  navigation,
  route,
}: StackScreenProps<'TicketPurchase'>) {
  const { t } = useTranslation();
  const query = useProducts();
  const products = query.data ?? [];
  const { productId = products[0]?.id, quantity = 1 } = route.params ?? {};
  const product = products.find(({ id }) => id === productId);
  const title = t('tickets.purchase.title');

  if (!query.data) {
    return (
      <StackScreen title={title}>
        <QueryFallback query={query} skeleton={<CatalogueSkeleton />} />
      </StackScreen>
    );
  }

  if (products.length === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon={StorefrontIcon}
          title={t('tickets.purchase.emptyTitle')}
          message={t('tickets.purchase.emptyMessage')}
          action={{
            label: t('common.retry'),
            variant: 'soft',
            onPress: () => void query.refetch(),
          }}
        />
      </StackScreen>
    );
  }

  const footer = product ? (
    <Checkout
      product={product}
      quantity={product.kind === 'subscription' ? 1 : quantity}
      onQuantityChange={value => navigation.setParams({ quantity: value })}
    />
  ) : (
    <Button
      isDisabled
      label={t('tickets.purchase.choose')}
      onPress={() => undefined}
    />
  );

  return (
    <StackScreen title={title} footer={footer}>
      <OfflineBanner message={t('tickets.purchase.offline')} />
      <Catalogue
        products={products}
        selectedId={product?.id}
        onSelect={id => navigation.setParams({ productId: id })}
      />
    </StackScreen>
  );
}

function CatalogueSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={72} height={20} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={70} borderRadius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}
