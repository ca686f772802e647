import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../content/Text';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
}

export function LargeTitle({ title, subtitle }: LargeTitleProps) {
  return (
    <View>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ subtitle: { marginVertical: spacing.s } });
