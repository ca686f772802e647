import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Text, type TextProps } from '../content/Text';
import { ListCard } from '../layout/List';
import { Row } from '../layout/Row';
import type { SummaryLine } from './Purchase';
import type { IncludedVat } from './useIncludedVat';

interface OrderSummaryProps {
  lines: SummaryLine[];
  vat?: IncludedVat;
  totalMinor: number;
}

export function OrderSummary({ lines, vat, totalMinor }: OrderSummaryProps) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {lines.map(line => (
        <AmountRow key={line.label} {...line} />
      ))}
      {vat && (
        <AmountRow
          label={t('wallet.payment.vat', { percent: vat.vatPercent })}
          amountMinor={vat.vatMinor}
          variant="caption"
          color="textSecondary"
        />
      )}
      <AmountRow
        label={t('wallet.payment.total')}
        amountMinor={totalMinor}
        variant="title"
      />
    </ListCard>
  );
}

function AmountRow({
  label,
  detail,
  amountMinor,
  ...textProps
}: SummaryLine & Pick<TextProps, 'variant' | 'color'>) {
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      <Row isSpread style={styles.line}>
        <Text
          style={isLargeText ? styles.fullLabel : styles.label}
          {...textProps}
        >
          {label}
        </Text>
        <Text isTabular style={styles.amount} {...textProps}>
          {formatMoney(amountMinor)}
        </Text>
      </Row>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.m },
  line: { alignItems: 'flex-start' },
  label: { flexGrow: 1, flexBasis: '45%' },
  fullLabel: { maxWidth: '100%' },
  amount: { marginLeft: 'auto' },
});
