import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';

export function HistoryLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsSignedIn()) return null;
  return (
    <TextButton
      align="center"
      label={t('parking.history.title')}
      onPress={() => navigation.navigate('ParkingHistory')}
    />
  );
}
