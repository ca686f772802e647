import { useState, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** Shown at the right of the label. */
  labelAction?: ReactNode;
  /** Shown inside the field, at its right. */
  trailing?: ReactNode;
  /** The field that the keyboard's Next key moves to. */
  nextFieldRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  error,
  hint,
  labelAction,
  trailing,
  nextFieldRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text
          aria-hidden
          variant="caption"
          weight="medium"
          color="textSecondary"
        >
          {label}
        </Text>
        {labelAction}
      </View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <Input
          enterKeyHint={nextFieldRef ? 'next' : 'done'}
          submitBehavior={nextFieldRef ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => nextFieldRef?.current?.focus()}
          {...inputProps}
          aria-label={label}
          accessibilityHint={note}
          style={[styles.input, inputProps.style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  input: { paddingHorizontal: spacing.l },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
