import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type ColorName, type TextVariant } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
  accessibilityLabel,
  style,
  ...textProps
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Text
        weight="medium"
        color={isDisabled ? 'textSecondary' : color}
        {...textProps}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.s,
  },
});
