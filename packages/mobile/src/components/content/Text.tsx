import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontFamilies,
  MAX_FONT_SCALES,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

// iOS scales the font but not the line height, so a frame that is rounded to
// just below the line height shrinks fitted text to 4 points.
const FITTED_STYLE = Platform.select({ ios: { lineHeight: undefined } });

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits one width, for times and prices. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        props.adjustsFontSizeToFit && FITTED_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
