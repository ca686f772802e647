import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, that two columns need. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** True when the text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
