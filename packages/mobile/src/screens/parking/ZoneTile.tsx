import { View } from 'react-native';
import { Text } from '../../components';
import { createStylesHook, radius, sizes, spacing } from '../../theme';

export function ZoneTile({ code }: { code: string }) {
  return (
    <View style={useStyles().tile}>
      <Text weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.s,
    borderRadius: radius.input,
    backgroundColor: colors.accentSoft,
  },
}));
