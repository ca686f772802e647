import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';

// Both platforms report `isConnected: false` while the type is unknown.
function isOnlineState({ type, isConnected }: NetInfoState): boolean {
  return type === NetInfoStateType.unknown || isConnected;
}

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  NetInfo.addEventListener(state => {
    isOnline = isOnlineState(state);
  });

  return {
    isOnline: () => isOnline,
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(isOnlineState(state))),
  };
}
