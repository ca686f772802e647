export interface SystemAppearance {
  /** Makes system-drawn parts (keyboard, pickers, dialogs) follow the app's theme. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
}
