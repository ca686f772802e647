import { useMutation } from '@tanstack/react-query';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, OfflineBanner, Screen } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSaveUser } from '../../../hooks/useSaveUser';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useUser } from '../../../hooks/useUser';
import { withdrawDeletion } from '../../../services/deletion';
import { useSignOut } from '../useSignOut';

function useWithdrawal() {
  const { t } = useTranslation();
  const { api } = useServices();
  const saveUser = useSaveUser();
  const { showToast, showErrorToast } = useToast();

  return useMutation({
    mutationFn: () => withdrawDeletion(api),
    onSuccess: user => {
      saveUser(user);
      showToast({ tone: 'success', title: t('deletion.pending.withdrawn') });
    },
    onError: showErrorToast,
  });
}

export function PendingDeletionScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const erasureAt = useUser()?.erasureAt;
  const isOnline = useIsOnline();
  const withdrawal = useWithdrawal();
  const signOut = useSignOut();

  if (!erasureAt) return null;

  const footer = (
    <>
      <Button
        label={t('deletion.keepAccount')}
        isLoading={withdrawal.isPending}
        isDisabled={!isOnline}
        onPress={withdrawal.mutate}
      />
      <Button
        variant="secondary"
        label={t('account.signOut.action')}
        isDisabled={withdrawal.isPending}
        onPress={() => void signOut()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={HourglassMediumIcon}
        tone="warning"
        title={t('deletion.pending.title', { date: formatLongDate(erasureAt) })}
        message={t('deletion.pending.message')}
      />
      <OfflineBanner />
    </Screen>
  );
}
