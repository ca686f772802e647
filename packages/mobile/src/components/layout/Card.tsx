import { View, type ViewProps } from 'react-native';
import { createStylesHook, radius, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  isSelected?: boolean;
}

export function Card({ onPress, isSelected, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: spacing.l,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  // A wider border would move the content.
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
