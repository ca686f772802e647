import 'react-native-svg';
import type { Stack } from './navigation/Stack';

// Types `useNavigation()` with the app's routes.
declare module '@react-navigation/core' {
  type RootStack = typeof Stack;
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  interface RootNavigator extends RootStack {}
}

// Phosphor icons are imported as source files, which pass this prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
