import { StyleSheet, View } from 'react-native';
import { radius, sizes, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
