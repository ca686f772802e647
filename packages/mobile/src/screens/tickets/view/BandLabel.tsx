import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconGlyph } from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { spacing, type ColorName } from '../../../theme';

interface BandLabelProps {
  icon: IconGlyph;
  label: string;
  color: ColorName;
  /** Shown at the right. */
  children?: ReactNode;
}

export function BandLabel({ icon, label, color, children }: BandLabelProps) {
  const paddingVertical = useIsNarrowScreen() ? 10 : 18;
  return (
    <Row accessible isSpread style={[styles.row, { paddingVertical }]}>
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
  row: { paddingHorizontal: spacing.screen },
});
