import { App } from '../../App';
import { API_PATH } from './apiProxy.mts';
import { previewDevice } from './device/previewDevice';
import { ReminderBanner } from './device/ReminderBanner';
import { useSettings } from './settingsStore';
import { SystemBars } from './SystemBars';
import { applyWebCompatibility } from './webCompatibility';

const MIN_NOTCHED_PHONE_HEIGHT = 750;

function getSafeAreaMetrics() {
  const isFramed = window.parent !== window;
  if (!isFramed && !useSettings.getState().hasSystemBars) return undefined;

  const { innerWidth: width, innerHeight: height } = window;
  const hasNotch = height >= MIN_NOTCHED_PHONE_HEIGHT;
  return {
    frame: { x: 0, y: 0, width, height },
    insets: {
      top: hasNotch ? 54 : 20,
      bottom: hasNotch ? 34 : 0,
      left: 0,
      right: 0,
    },
  };
}

applyWebCompatibility();
const safeAreaMetrics = getSafeAreaMetrics();

export function PreviewApp() {
  return (
    <>
      <App
        device={previewDevice}
        apiUrl={`${location.origin}${API_PATH}`}
        safeAreaMetrics={safeAreaMetrics}
      />
      {safeAreaMetrics && <SystemBars insets={safeAreaMetrics.insets} />}
      <ReminderBanner />
    </>
  );
}
