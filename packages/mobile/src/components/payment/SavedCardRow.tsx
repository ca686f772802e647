import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCardName } from '../../helpers/cards';
import { padTwoDigits } from '../../helpers/time';
import type { PaymentMethod } from '../../services/generated';
import { spacing } from '../../theme';
import { Badge } from '../content/Badge';
import { Text } from '../content/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Row } from '../layout/Row';
import { CardBrandTile } from './CardBrandTile';

const EXPIRY_COLORS = {
  valid: 'textSecondary',
  expiring: 'warning',
  expired: 'danger',
} as const;

interface SavedCardRowProps extends TouchableProps {
  card: PaymentMethod;
  trailing: ReactNode;
}

export function SavedCardRow({
  card,
  trailing,
  ...touchableProps
}: SavedCardRowProps) {
  const { t } = useTranslation();
  const date = `${padTwoDigits(card.expMonth)}/${padTwoDigits(card.expYear % 100)}`;

  return (
    <Touchable style={styles.row} {...touchableProps}>
      <CardBrandTile brand={card.brand} />
      <View style={styles.texts}>
        <Row style={styles.title}>
          <Text weight="medium">{formatCardName(card)}</Text>
          {card.isDefault && (
            <Badge tone="accent" label={t('wallet.cards.default')} />
          )}
        </Row>
        <Text variant="caption" color={EXPIRY_COLORS[card.expiryStatus]}>
          {t(`wallet.cards.expiry.${card.expiryStatus}`, { date })}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
  },
  texts: { flex: 1, gap: spacing.xxs },
  title: { flexWrap: 'wrap' },
});
