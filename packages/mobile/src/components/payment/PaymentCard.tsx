import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError';
import { radius, spacing } from '../../theme';
import { Card } from '../layout/Card';
import { Banner } from '../states/Banner';
import { Skeleton, SkeletonGroup } from '../states/Skeleton';
import { CardRow } from './CardRow';
import type { Payment } from './usePayment';

/** The card that will be charged, or the state of loading the rider's cards. */
export function PaymentCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { card, cardsQuery, stage, sheet } = payment;

  if (card) {
    return (
      <Card style={styles.card}>
        <CardRow
          card={card}
          isDisabled={stage !== 'ready'}
          onChange={() => sheet.pushStep('cards')}
        />
      </Card>
    );
  }

  if (cardsQuery.error) {
    return (
      <Banner
        tone="danger"
        title={t('wallet.cards.loadFailed')}
        message={describeError(t, cardsQuery.error).message}
        action={{
          label: t('common.retry'),
          onPress: () => void cardsQuery.refetch(),
        }}
      />
    );
  }

  if (!cardsQuery.isLoading) return null;
  return (
    <SkeletonGroup>
      <Skeleton height={62} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.s } });
