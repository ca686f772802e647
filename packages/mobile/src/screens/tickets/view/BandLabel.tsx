import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconGlyph } from '../../../components';
import { spacing, type ColorName } from '../../../theme';

interface BandLabelProps {
  icon: IconGlyph;
  label: string;
  color: ColorName;
  /** Shown at the right. */
  children?: ReactNode;
}

export function BandLabel({ icon, label, color, children }: BandLabelProps) {
  return (
    <Row accessible isSpread style={styles.row}>
      <Row>
        <Icon icon={icon} size={26} color={color} weight="fill" />
        <Text variant="title" weight="bold" color={color}>
          {label}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 18, paddingHorizontal: spacing.screen },
});
