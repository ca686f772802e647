import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
