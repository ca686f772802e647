import { StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { useStopTexts, type StopProps } from './useStopTexts';

const NO_BREAK_SPACE = '\u00A0';

export function StopCaption(props: StopProps) {
  const { direction, distance } = useStopTexts(props);
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {[direction, distance?.replace(' ', NO_BREAK_SPACE)]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
