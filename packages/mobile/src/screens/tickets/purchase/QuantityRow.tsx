import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stepper, Text } from '../../../components';

const MAX_QUANTITY = 10;

interface QuantityRowProps {
  quantity: number;
  isCompact: boolean;
  onChange: (quantity: number) => void;
}

export function QuantityRow({
  quantity,
  isCompact,
  onChange,
}: QuantityRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.texts}>
        <Text weight="medium">{t('tickets.purchase.quantity')}</Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary">
            {t('tickets.purchase.startsAtOnce', { count: quantity })}
          </Text>
        )}
      </View>
      <Stepper
        value={quantity}
        min={1}
        max={MAX_QUANTITY}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
