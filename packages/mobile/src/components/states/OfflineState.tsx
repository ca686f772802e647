import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  isCompact?: boolean;
}

export function OfflineState({ message, isCompact }: OfflineStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiSlashIcon}
      tone="muted"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      isCompact={isCompact}
    />
  );
}
