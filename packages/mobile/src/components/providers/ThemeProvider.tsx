import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useServices().device;
  const preference = useAppStore('preferences', state => state.theme);
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
