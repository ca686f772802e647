import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParams } from './params';

export const Stack = createNativeStackNavigator<StackParams>();

/** Not `presentation: 'modal'`, which on iOS would cover toasts and sheets. */
export const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};
