export { TONE_COLORS, type ColorName, type Tone } from './colors';
export * from './createStylesHook';
export * from './metrics';
export * from './theme';
export * from './typography';
