import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  StackScreen,
} from '../../../components';
import { useProducts } from '../../../hooks/useProducts';
import type { StackScreenProps } from '../../../navigation/params';
import { radius } from '../../../theme';
import { PurchaseForm } from './PurchaseForm';

const SKELETON_CARD_COUNT = 4;

/** The selection lives in the route's params, so it is intact after Sign-in. */
export function TicketPurchaseScreen({
  navigation,
  route,
}: StackScreenProps<'TicketPurchase'>) {
  const { t } = useTranslation();
  const query = useProducts();
  const products = query.data ?? [];
  const { productId, quantity = 1 } = route.params ?? {};
  const product = products.find(({ id }) => id === productId) ?? products[0];

  if (product) {
    return (
      <PurchaseForm
        products={products}
        product={product}
        quantity={product.kind === 'subscription' ? 1 : quantity}
        onChange={selection => navigation.setParams(selection)}
      />
    );
  }

  return (
    <StackScreen title={t('tickets.purchase.title')}>
      {query.data ? (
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
      ) : (
        <QueryFallback query={query} skeleton={<CatalogueSkeleton />} />
      )}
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
