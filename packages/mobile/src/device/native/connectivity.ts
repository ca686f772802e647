import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';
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

  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', status => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(isOnlineState(state))),
  };
}
