import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Omit for a guest. */
  name?: string;
  size?: number;
  color?: ColorName;
  background: ColorName;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({
  name,
  size = sizes.touchTarget,
  color,
  background,
}: AvatarProps) {
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {name ? (
        <Text weight="semibold" color={color} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={UserIcon} size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
