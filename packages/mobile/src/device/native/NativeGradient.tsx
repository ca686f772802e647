import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../Gradient';

// iOS lays a legacy native view out inside its own padding, which shrinks the
// fill and offsets the children twice. So the library draws only a backdrop.
export function NativeGradient({ style, children, ...fill }: GradientProps) {
  return (
    <View style={[styles.frame, style]}>
      <LinearGradient {...fill} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
