import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';

/** Says why the stored tickets cannot be updated, and that they still work. */
export function SyncBanner({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  if (!isOnline) return <OfflineBanner message={t('tickets.sync.offline')} />;

  if (!isSignedIn) {
    return (
      <Banner
        message={t('tickets.sync.signedOut')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }

  if (!query.isError) return null;
  return (
    <Banner
      icon={CloudSlashIcon}
      message={t('tickets.sync.failed')}
      action={{
        label: t('common.retry'),
        isDisabled: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
