import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  /** Called with the URL of each top-level navigation. */
  onNavigate: (url: string) => void;
  onLoad: () => void;
  /** Called on a network failure or an HTTP error status. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
