import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Section, Text } from '../../../components';
import { CardHeading } from '../../../components/lists/CardHeading';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Product } from '../../../services/generated';
import { spacing } from '../../../theme';
import { PRODUCT_ICONS } from '../productIcons';

interface CatalogueProps {
  products: Product[];
  selectedId?: string;
  onSelect: (productId: string) => void;
}

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function Catalogue({ products, selectedId, onSelect }: CatalogueProps) {
  const { t } = useTranslation();
  const sections = [
    {
      title: t('tickets.sections.tickets'),
      items: products.filter(({ kind }) => kind !== 'subscription'),
    },
    {
      title: t('tickets.sections.subscriptions'),
      items: products.filter(({ kind }) => kind === 'subscription'),
    },
  ].filter(({ items }) => items.length > 0);

  return (
    <View role="radiogroup" style={styles.sections}>
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          {items.map(product => (
            <ProductCard
              key={product.id}
              product={product}
              isSelected={product.id === selectedId}
              onPress={() => onSelect(product.id)}
            />
          ))}
        </Section>
      ))}
    </View>
  );
}

function ProductCard({ product, isSelected, onPress }: ProductCardProps) {
  const { formatMoney, getLocalizedText } = useFormatters();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <CardHeading
        leading={
          <IconTile
            icon={PRODUCT_ICONS[product.kind]}
            tone={isSelected ? 'accent' : 'neutral'}
          />
        }
        title={getLocalizedText(product.name)}
        subtitle={getLocalizedText(product.description)}
        value={
          <Text weight="semibold" isTabular>
            {formatMoney(product.priceMinor)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.m },
  card: { paddingVertical: spacing.m, paddingHorizontal: 14 },
});
