import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Renders only while the journeys on screen cannot be refreshed. */
export function StaleTimesBanner({
  hasRefreshFailed,
}: {
  hasRefreshFailed: boolean;
}) {
  const { t } = useTranslation();
  if (useIsOnline() && hasRefreshFailed) {
    return <Banner tone="warning" message={t('plan.detail.refreshFailed')} />;
  }
  return <OfflineBanner message={t('plan.detail.offline')} />;
}
