import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, that three columns need. */
const MIN_THREE_COLUMN_WIDTH = 350;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_THREE_COLUMN_WIDTH;
}
