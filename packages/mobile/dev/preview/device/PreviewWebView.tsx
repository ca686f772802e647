import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../../src/device/WebView';
import { useSettings } from '../settingsStore';

export function PreviewWebView({
  url,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: WebViewProps) {
  const [isReachable] = useState(() => !useSettings.getState().isOffline);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!isReachable) reportError();
  }, [isReachable]);

  return (
    <View style={style}>
      {isReachable && (
        <iframe
          src={url}
          title={accessibilityLabel}
          onLoad={onLoad}
          style={{ flex: 1, minHeight: 0, border: 0 }}
        />
      )}
    </View>
  );
}
