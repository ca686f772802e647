import NetInfo from '@react-native-community/netinfo';
import { setAppState } from '../../../../test/setAppState';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    addEventListener: jest.fn(),
    refresh: jest.fn(),
  },
  NetInfoStateType: { unknown: 'unknown' },
}));

function emitState(state: { type: string; isConnected: boolean | null }) {
  const { calls } = (NetInfo.addEventListener as jest.Mock).mock;
  calls.forEach(([listener]) => listener(state));
}

it('is online before the first report', () => {
  expect(createConnectivity().isOnline()).toBe(true);
});

it.each([
  { type: 'unknown', isConnected: null, expected: true },
  { type: 'unknown', isConnected: false, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'cellular', isConnected: true, expected: true },
])('maps $type with isConnected $isConnected to $expected', state => {
  const connectivity = createConnectivity();

  emitState(state);

  expect(connectivity.isOnline()).toBe(state.expected);
});

it('notifies a subscriber when the connection is lost', () => {
  const onChange = jest.fn();
  createConnectivity().subscribe(onChange);

  emitState({ type: 'none', isConnected: false });

  expect(onChange.mock.calls).toEqual([[false]]);
});

it('reads the connection again on return to the foreground', () => {
  createConnectivity();

  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
