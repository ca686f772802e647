import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LocalizedText } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';

interface CoverageCardProps {
  title: string;
  productName: LocalizedText;
  onPress: () => void;
}

/** Opens the ticket or pass that already covers the journey. */
export function CoverageCard({
  title,
  productName,
  onPress,
}: CoverageCardProps) {
  const styles = useStyles();
  const { getLocalizedText } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Icon icon={CheckCircleIcon} size={20} color="success" weight="fill" />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color="success">
          {title}
        </Text>
        <Text variant="caption" color="success">
          {getLocalizedText(productName)}
        </Text>
      </View>
      <Icon icon={CaretRightIcon} size={14} color="success" weight="bold" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.input,
    backgroundColor: colors.successSoft,
  },
  texts: { flex: 1 },
}));
