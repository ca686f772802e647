import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/device/Gradient';

export function PreviewGradient({
  colors,
  start,
  end,
  style,
  children,
}: GradientProps) {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const fillStyle = {
    backgroundImage: `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, fillStyle]}>{children}</View>;
}
