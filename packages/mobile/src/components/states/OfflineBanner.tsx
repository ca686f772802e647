import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon={WifiSlashIcon}
      message={message ?? t('common.offline.form')}
    />
  );
}
