import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, useTheme } from '../../theme';
import { Text } from '../content/Text';

interface ProgressStateProps {
  title: string;
  message?: string;
}

/** For an action in progress. Content that is loading gets a skeleton. */
export function ProgressState({ title, message }: ProgressStateProps) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.s,
    paddingVertical: spacing.xl,
  },
  spinner: { marginBottom: spacing.s },
});
