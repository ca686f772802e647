import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../DateTimePicker';

function InlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      display="spinner"
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      timeZoneName={props.timeZone}
      // iOS takes the hour cycle from the locale, and plain `en` has 12 hours.
      locale={props.language === 'en' ? 'en-GB' : props.language}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

// The library's component reopens its dialog whenever a callback changes.
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      timeZoneName: props.timeZone,
      onValueChange(_event, value) {
        props.onChange(value);
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const Picker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
  return <Picker {...props} />;
}
