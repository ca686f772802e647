import { useNavigation } from '@react-navigation/native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Section } from '../../../components';
import { useActiveTickets } from '../../../hooks/useActiveTickets';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProducts } from '../../../hooks/useProducts';
import { usePastTickets } from '../history/usePastTickets';

const MAX_PRODUCT_COUNT = 2;

/** The products that the rider bought last and that are still on sale. */
export function BuyAgain() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, getLocalizedText } = useFormatters();
  const isOnline = useIsOnline();
  const { data: catalogue = [] } = useProducts();
  const { tickets } = useActiveTickets();
  const { pastTickets } = usePastTickets();

  const productIds = new Set(
    [...tickets, ...pastTickets].map(ticket => ticket.productId)
  );
  const products = [...productIds]
    .flatMap(productId => catalogue.filter(({ id }) => id === productId))
    .slice(0, MAX_PRODUCT_COUNT);
  if (!isOnline || products.length === 0) return null;

  return (
    <Section title={t('tickets.buyAgain')}>
      <ListCard>
        {products.map(({ id, name, priceMinor }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={ArrowCounterClockwiseIcon} />}
            title={getLocalizedText(name)}
            subtitle={formatMoney(priceMinor)}
            accessibilityLabel={`${t('tickets.buyAgain')}: ${getLocalizedText(name)}, ${formatMoney(priceMinor)}`}
            onPress={() =>
              navigation.navigate('TicketPurchase', { productId: id })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
