import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../layout/Row';

export function HeaderBar({ children }: { children: ReactNode }) {
  return (
    <Row gap="m" style={styles.bar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.s,
  },
});
