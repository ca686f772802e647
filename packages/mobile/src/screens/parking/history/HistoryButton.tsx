import { useNavigation } from '@react-navigation/native';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';

export function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsSignedIn()) return null;
  return (
    <IconButton
      icon={ClockCounterClockwiseIcon}
      accessibilityLabel={t('parking.history.title')}
      onPress={() => navigation.navigate('ParkingHistory')}
    />
  );
}
