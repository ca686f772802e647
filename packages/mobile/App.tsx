import { useState } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import { AppProviders } from './src/components/providers/AppProviders';
import type { Device } from './src/device/Device';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppServices } from './src/services/createAppServices';

interface AppProps {
  device: Device;
  apiUrl: string;
  /** Replaces the measured safe area. */
  safeAreaMetrics?: Metrics;
}

export function App({ device, apiUrl, safeAreaMetrics }: AppProps) {
  const [services] = useState(() => createAppServices(device, apiUrl));

  return (
    <AppProviders services={services} safeAreaMetrics={safeAreaMetrics}>
      <NavigationRoot>
        <RootNavigator />
      </NavigationRoot>
    </AppProviders>
  );
}
