import type { TextStyle } from 'react-native';

/** A weight is selected by the font file's PostScript name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  overrides?: TextStyle
): TextStyle {
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    ...overrides,
  };
}

export const typography = {
  timer: createTextStyle(44, 50, 'bold', {
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  }),
  display: createTextStyle(32, 38, 'bold', { letterSpacing: -0.8 }),
  title: createTextStyle(20, 26, 'semibold', { letterSpacing: -0.3 }),
  heading: createTextStyle(17, 22, 'semibold', { letterSpacing: -0.2 }),
  body: createTextStyle(16, 22, 'regular', { letterSpacing: -0.1 }),
  label: createTextStyle(14, 20, 'regular'),
  caption: createTextStyle(13, 18, 'regular'),
  section: createTextStyle(12, 16, 'semibold', {
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  }),
  badge: createTextStyle(12, 16, 'semibold'),
  tab: createTextStyle(11, 14, 'medium', { letterSpacing: -0.1 }),
};

export type TextVariant = keyof typeof typography;

/** Limits of the system font scale. Text that is already large grows less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  timer: 1.2,
  display: 1.2,
  title: 1.6,
  heading: 1.6,
  body: 2,
  label: 2,
  caption: 2,
  section: 2,
  badge: 1.6,
  tab: 1,
};
