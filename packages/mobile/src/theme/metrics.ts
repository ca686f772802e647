// Lengths in points. They are the same in both themes.
export const spacing = {
  xxs: 2,
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
  screen: 20,
} as const;

export const radius = {
  badge: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 22,
  activeCard: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, field: 50, button: 54 } as const;

export const TRANSITION_DURATION_MS = 220;
