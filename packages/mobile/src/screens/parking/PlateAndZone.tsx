import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberPlate, Text } from '../../components';
import { createStylesHook, radius, spacing } from '../../theme';

interface PlateAndZoneProps {
  plate: string;
  zoneCode: string;
  zoneName: string;
}

/** Shown large at confirmation, since a wrong plate or zone means a fine. */
export function PlateAndZone({ plate, zoneCode, zoneName }: PlateAndZoneProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={useStyles().panel}>
      <NumberPlate plate={plate} isLarge />
      <View>
        <Text variant="display" color="accent" align="center">
          {t('parking.zone.label', { code: zoneCode })}
        </Text>
        <Text weight="medium" align="center">
          {zoneName}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('parking.form.fineWarning')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.l,
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
}));
