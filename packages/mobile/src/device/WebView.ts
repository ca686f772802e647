import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  /** Called each time a top-level page finishes loading. */
  onLoad: () => void;
  /** Called on a network failure or an HTTP 5xx status. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
