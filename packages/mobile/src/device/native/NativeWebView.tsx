import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../WebView';

// A payment challenge may use `about:srcdoc` frames. The library passes any
// other scheme, such as a bank app's, to the system.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:*'];

export function NativeWebView({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: WebViewProps) {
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
      containerStyle={style}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
