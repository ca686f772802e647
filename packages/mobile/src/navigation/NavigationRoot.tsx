import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { OverlayHost } from '../components';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme';
import { DeepLinkHandler } from './DeepLinkHandler';

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({
  initialState,
  children,
}: NavigationRootProps) {
  const { launchScreen } = useServices().device;
  const { colors, colorScheme } = useTheme();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  function handleReady() {
    setIsReady(true);
    void launchScreen.hide();
  }

  return (
    <NavigationContainer
      initialState={initialState}
      theme={navigationTheme}
      onReady={handleReady}
    >
      <OverlayHost>{children}</OverlayHost>
      {isReady && <DeepLinkHandler />}
    </NavigationContainer>
  );
}
