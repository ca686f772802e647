import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createStylesHook,
  MAX_FONT_SCALES,
  spacing,
  typography,
  useTheme,
} from '../../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const SheetInput = BottomSheetTextInput as ComponentType<InputProps>;

/** A themed input with no frame. Inside a sheet it lifts the sheet over the keyboard. */
export function Input({ style, ...props }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Component = isInSheet ? SheetInput : TextInput;

  return (
    <Component
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // No line height: it misaligns single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.s,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
