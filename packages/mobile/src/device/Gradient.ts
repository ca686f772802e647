import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Fractions of the view's size, from its top left corner. */
interface GradientPoint {
  x: number;
  y: number;
}

/** A view filled with a linear gradient of evenly spaced `colors`. */
export interface GradientProps {
  colors: string[];
  start: GradientPoint;
  end: GradientPoint;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
