import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../content/Text';

export function SectionLabel({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="section"
      color="textSecondary"
      style={styles.label}
    >
      {title}
    </Text>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  label: { marginTop: spacing.s },
});
