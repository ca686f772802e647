import { render } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { NativeGradient } from '../NativeGradient';

jest.mock('react-native-linear-gradient', () => jest.fn(() => null));

const FILL = {
  colors: ['#111111', '#333333'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
};

it('gives the native view neither padding nor children', () => {
  render(
    <NativeGradient {...FILL} style={{ padding: 20 }}>
      <Text>Day ticket</Text>
    </NativeGradient>
  );

  expect(jest.mocked(LinearGradient).mock.lastCall?.[0]).toEqual({
    ...FILL,
    style: StyleSheet.absoluteFill,
  });
});
