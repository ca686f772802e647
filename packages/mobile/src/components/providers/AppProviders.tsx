import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { ServicesContext } from '../../hooks/useServices';
import type { AppServices } from '../../services/createAppServices';
import { ErrorBoundary } from '../states/ErrorBoundary';
import { LocalizationProvider } from './LocalizationProvider';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  services: AppServices;
  safeAreaMetrics?: Metrics;
  children: ReactNode;
}

export function AppProviders({
  services,
  safeAreaMetrics,
  children,
}: AppProvidersProps) {
  const content = (
    <ServicesContext value={services}>
      <QueryProvider>
        <LocalizationProvider>
          <ThemeProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </ThemeProvider>
        </LocalizationProvider>
      </QueryProvider>
    </ServicesContext>
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider
        initialMetrics={safeAreaMetrics ?? initialWindowMetrics}
      >
        {safeAreaMetrics ? (
          <SafeAreaInsetsContext value={safeAreaMetrics.insets}>
            {content}
          </SafeAreaInsetsContext>
        ) : (
          content
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
