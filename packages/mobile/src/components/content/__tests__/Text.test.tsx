import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';

it('gives fitted text no line height on iOS', () => {
  render(<Text adjustsFontSizeToFit>BV 12 ABC</Text>);

  const { style } = screen.getByText('BV 12 ABC').props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
