import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Banner } from './Banner';

/**
 * Renders only when `useLocation` was denied or has no fix. `message` says what
 * the rider can do without a location.
 */
export function LocationPrompt({ message }: { message: string }) {
  const { t } = useTranslation();
  const { device, locationTracker } = useServices();
  const { showErrorToast } = useToast();
  const status = useStore(locationTracker.store, state => state.status);
  if (status === 'available' || status === 'locating') return null;

  const actions = {
    denied: {
      label: t('common.openSettings'),
      onPress: () => void device.links.openSettings().catch(showErrorToast),
    },
    no_fix: { label: t('common.retry'), onPress: locationTracker.restartWatch },
  };

  return (
    <Banner
      icon={GpsSlashIcon}
      title={t(`common.location.${status}`)}
      message={message}
      action={actions[status]}
    />
  );
}
