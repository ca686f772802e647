import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Row,
  Text,
  Touchable,
  type IconGlyph,
} from '../../../components';
import { sizes, spacing } from '../../../theme';

interface DisclosureProps {
  summary: string;
  icon?: IconGlyph;
  /** With no rows, the summary is plain text. */
  rows: { text: string; value: string; icon?: IconGlyph }[];
}

/** A leg's summary, which expands into its steps or stops. */
export function Disclosure({ summary, icon, rows }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  const summaryContent = (
    <>
      {icon && <Icon icon={icon} size={18} color="textSecondary" />}
      <Text variant="label" color="textSecondary" style={styles.summaryText}>
        {summary}
      </Text>
    </>
  );
  if (rows.length === 0)
    return <View style={styles.summary}>{summaryContent}</View>;

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {summaryContent}
        <Icon
          icon={isExpanded ? CaretUpIcon : CaretDownIcon}
          size={14}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded &&
        rows.map((row, index) => (
          <Row key={index} accessible style={styles.row}>
            {row.icon && <Icon icon={row.icon} size={16} />}
            <Text variant="label" style={styles.rowText}>
              {row.text}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {row.value}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  summaryText: { flexShrink: 1 },
  row: { paddingBottom: spacing.m },
  rowText: { flex: 1 },
});
