/**
 * The system's 24-hour picker. On iOS it is drawn inline and calls `onChange`
 * for each change. On Android, mounting it opens a dialog, which calls
 * `onChange` if confirmed and then `onClose`.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** An IANA name such as `Europe/Bucharest`. */
  timeZone: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}
