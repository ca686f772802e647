import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStylesHook, radius, useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

export function CardBrandTile({ brand }: { brand: string }) {
  return (
    <View aria-hidden style={useStyles().tile}>
      <BrandMark brand={brand} />
    </View>
  );
}

function BrandMark({ brand }: { brand: string }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (brand === 'visa') {
    return (
      <Text
        variant="caption"
        weight="bold"
        allowFontScaling={false}
        style={styles.wordmark}
      >
        VISA
      </Text>
    );
  }

  if (brand === 'mastercard') {
    return (
      <Svg width={28} height={18}>
        <Circle cx={9} cy={9} r={8.5} fill={colors.mastercardRed} />
        <Circle
          cx={19}
          cy={9}
          r={8.5}
          fill={colors.mastercardYellow}
          opacity={0.85}
        />
      </Svg>
    );
  }

  return <Icon icon={CreditCardIcon} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 46,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceMuted,
  },
  wordmark: { letterSpacing: -0.4, transform: [{ skewX: '-12deg' }] },
}));
