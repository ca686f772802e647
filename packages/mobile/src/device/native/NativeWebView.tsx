import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../WebView';

// A payment challenge may use `about:srcdoc` frames. The library passes any
// other scheme, such as a bank app's, to the system.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:*'];

/**
 * Returns the keyboard's height above the navigation bar on Android, where an
 * edge-to-edge window is not resized for it. The iOS web view insets itself.
 */
function useKeyboardInset(): number {
  const [inset, setInset] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setInset(endCoordinates.height)
      ),
      Keyboard.addListener('keyboardDidHide', () => setInset(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return inset;
}

export function NativeWebView({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: WebViewProps) {
  const marginBottom = useKeyboardInset();

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALLOWED_ORIGINS}
      accessibilityLabel={accessibilityLabel}
      incognito
      saveFormDataDisabled
      nestedScrollEnabled
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= 500) onError();
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      containerStyle={[style, { marginBottom }]}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
