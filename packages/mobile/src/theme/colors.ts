const sharedColors = {
  onAccent: '#FFFFFF',
  dangerFill: '#C9251B',
  favourite: '#F5B50A',
  plateBand: '#0B3FA8',
  mastercardRed: '#EB001B',
  mastercardYellow: '#F79E1B',
  /** For what must look the same in both themes: QR codes and number plates. */
  white: '#FFFFFF',
  black: '#000000',
};

export const lightColors = {
  ...sharedColors,
  accent: '#0761E0',
  accentFill: '#0761E0',
  accentSoft: '#E8F1FE',
  background: '#FCFCFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F2F7',
  surfaceElevated: '#FFFFFF',
  surfaceSelected: '#FFFFFF',
  border: '#E5E5EA',
  textPrimary: '#1C1C1C',
  textSecondary: '#66666B',
  success: '#137A26',
  successSoft: '#E6F5E9',
  warning: '#8A5200',
  warningSoft: '#FFF3D6',
  danger: '#C9251B',
  dangerSoft: '#FDECEA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  accent: '#6AAEFF',
  accentFill: '#0A6CF0',
  accentSoft: '#14294A',
  background: '#121214',
  surface: '#1C1C1E',
  surfaceMuted: '#2C2C2E',
  surfaceElevated: '#3A3A3E',
  surfaceSelected: '#4A4A4F',
  border: '#38383A',
  textPrimary: '#FFFFFF',
  textSecondary: '#A6A6AC',
  success: '#4ADE74',
  successSoft: '#12301B',
  warning: '#FFCF4D',
  warningSoft: '#372B0A',
  danger: '#FF7A70',
  dangerSoft: '#3D1714',
};

/** The active card is dark in both themes; its fills let the gradient through. */
export const activeCardColors: Colors = {
  ...darkColors,
  surfaceMuted: '#FFFFFF24',
  border: '#FFFFFF2E',
  textSecondary: '#C2C2C7',
  successSoft: '#4ADE7424',
  warningSoft: '#FFCF4D24',
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONE_COLORS = {
  neutral: { foreground: 'textPrimary', background: 'surfaceMuted' },
  muted: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
