import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../DateTimePicker';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openMock = DateTimePickerAndroid.open as jest.Mock;
const CHOSEN_TIME = new Date('2027-01-11T08:30:00Z');

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props: DateTimePickerProps = {
    mode: 'time',
    value: new Date('2027-01-11T07:00:00Z'),
    timeZone: 'Europe/Bucharest',
    language: 'en',
    colorScheme: 'light',
    accessibilityLabel: 'Time',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

beforeEach(() => openMock.mockClear());

it('reports the time chosen on iOS', () => {
  const { onChange } = renderPicker('ios');

  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, CHOSEN_TIME);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
});

it('reports the time confirmed on Android, then closes', () => {
  const { onChange, onClose } = renderPicker('android');

  openMock.mock.lastCall[0].onValueChange({}, CHOSEN_TIME);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen the Android dialog on a render', () => {
  const props = renderPicker('android');

  screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

  expect(openMock).toHaveBeenCalledTimes(1);
});
