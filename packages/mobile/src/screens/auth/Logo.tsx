import Svg, { Path, Rect } from 'react-native-svg';
import { spacing, useTheme } from '../../theme';

export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={60}
      height={60}
      style={{ marginVertical: spacing.s }}
    >
      <Rect width={60} height={60} rx={17} fill={colors.accentFill} />
      <Path
        d="M18 42v-6a11 11 0 0 1 11-11h13m-7-7l7 7-7 7"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
