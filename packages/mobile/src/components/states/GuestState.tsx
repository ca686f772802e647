import { useNavigation } from '@react-navigation/native';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

export function GuestState(props: Partial<Omit<EmptyStateProps, 'action'>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={UserIcon}
      title={t('common.guest.title')}
      message={t('common.guest.message')}
      action={{
        label: t('common.signIn'),
        variant: 'soft',
        onPress: () => navigation.navigate('SignIn'),
      }}
      {...props}
    />
  );
}
