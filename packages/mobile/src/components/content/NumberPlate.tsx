import { View } from 'react-native';
import { formatPlate, isRomanianPlate } from '../../helpers/plates';
import { createStylesHook, radius, spacing } from '../../theme';
import { Text } from './Text';

interface NumberPlateProps {
  plate: string;
  isLarge?: boolean;
}

export function NumberPlate({ plate, isLarge = false }: NumberPlateProps) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View aria-hidden style={[styles.band, isLarge && styles.largeBand]}>
        {isRomanianPlate(plate) && (
          <Text
            variant="badge"
            color="white"
            allowFontScaling={false}
            style={!isLarge && styles.countryCode}
          >
            RO
          </Text>
        )}
      </View>
      <Text
        variant={isLarge ? 'display' : 'heading'}
        weight="bold"
        color="black"
        maxFontSizeMultiplier={isLarge ? 1 : 1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.characters}
      >
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.black,
    borderRadius: radius.badge,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  band: {
    width: 20,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.plateBand,
  },
  largeBand: { width: 28, paddingBottom: spacing.xs },
  countryCode: { fontSize: 9 },
  characters: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    letterSpacing: 0.5,
  },
}));
