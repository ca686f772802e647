import type { Icon as IconGlyph, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export type { IconGlyph, IconWeight };

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  weight = 'regular',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
