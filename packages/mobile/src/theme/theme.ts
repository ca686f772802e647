import { createContext, useContext } from 'react';
import {
  activeCardColors,
  darkColors,
  lightColors,
  type Colors,
} from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  activeCardGradient: string[];
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; floating: string };
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  activeCardGradient: ['#111111', '#333333'],
  shadows: {
    raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
    floating: '0 4px 16px rgba(0, 0, 0, 0.16)',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  activeCardGradient: ['#232327', '#3A3A40'],
  shadows: {
    raised: '0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 4px 16px rgba(0, 0, 0, 0.5)',
  },
};

export const activeCardTheme: Theme = {
  ...darkTheme,
  colors: activeCardColors,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
