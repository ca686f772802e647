import BootSplash from 'react-native-bootsplash';
import type { LaunchScreen } from '../LaunchScreen';

export const launchScreen: LaunchScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
