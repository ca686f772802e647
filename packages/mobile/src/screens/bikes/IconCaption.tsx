import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconGlyph } from '../../components';

export function IconCaption({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <Row>
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
