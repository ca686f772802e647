import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudWarningIcon}
      tone="danger"
      isCompact={isCompact}
      action={{ label: t('common.retry'), variant: 'soft', onPress: onRetry }}
      {...describeError(t, error)}
    />
  );
}
