import { useWindowDimensions } from 'react-native';

/** The height, in points at the default text size, that a full footer needs. */
const MIN_FULL_FOOTER_HEIGHT = 700;

/** True when a footer should leave out its optional rows. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_FOOTER_HEIGHT;
}
