import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, ProgressState } from '../../components';
import { hasErrorCode } from '../../services/api';

interface LinkProgressProps {
  pendingTitle: string;
  invalidMessage: string;
  invalidAction: { label: string; onPress: () => void };
  error: Error | null;
  onRetry: () => void;
}

/** The verifying, invalid and failed states of a mailed link. */
export function LinkProgress({
  pendingTitle,
  invalidMessage,
  invalidAction,
  error,
  onRetry,
}: LinkProgressProps) {
  const { t } = useTranslation();

  if (!error) return <ProgressState title={pendingTitle} />;
  if (!hasErrorCode(error, 'invalid_link', 'invalid_request')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={LinkBreakIcon}
      tone="warning"
      title={t('errors.invalid_link.title')}
      message={invalidMessage}
      action={invalidAction}
    />
  );
}
