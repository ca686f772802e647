import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import type { DeletionStatus } from '../../../services/generated';
import { DeletionWarnings } from './DeletionWarnings';
import { useDeletionRequest } from './useDeletionRequest';

interface DeletionConfirmSheetProps {
  isOpen: boolean;
  status: DeletionStatus;
  onClose: () => void;
}

export function DeletionConfirmSheet({
  isOpen,
  status,
  onClose,
}: DeletionConfirmSheetProps) {
  const { t } = useTranslation();
  const request = useDeletionRequest();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('deletion.confirm.title')}
      message={t('deletion.confirm.message')}
      action={{
        label: t('deletion.confirm.action'),
        variant: 'danger',
        isLoading: request.isPending,
        onPress: () => request.mutate(undefined, { onError: onClose }),
      }}
      cancelLabel={t('deletion.keepAccount')}
      onClose={onClose}
    >
      <DeletionWarnings status={status} />
    </ConfirmSheet>
  );
}
