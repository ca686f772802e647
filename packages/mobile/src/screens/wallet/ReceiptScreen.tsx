import { useMutation, useQuery } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';
import {
  Button,
  GuestState,
  OfflineBanner,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  StackScreen,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import type { StackScreenProps } from '../../navigation/params';
import { emailReceipt, getReceipt } from '../../services/receipts';
import { radius } from '../../theme';
import { ReceiptDetails } from './ReceiptDetails';

export function ReceiptScreen({ route }: StackScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const user = useUser();
  const { orderId } = route.params;
  const query = useQuery({
    queryKey: ['receipts', orderId],
    queryFn: () => getReceipt(api, orderId),
    enabled: user !== null,
  });
  const title = t('wallet.receipt.title');

  if (!user || !query.data) {
    return (
      <StackScreen title={title}>
        {user ? (
          <QueryFallback query={query} skeleton={<ReceiptSkeleton />} />
        ) : (
          <GuestState />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={title}
      footer={<EmailButton orderId={orderId} email={user.email} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner message={t('wallet.receipt.offline')} />
      <ReceiptDetails receipt={query.data} />
    </StackScreen>
  );
}

function EmailButton({ orderId, email }: { orderId: string; email: string }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast, showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: () => emailReceipt(api, orderId),
    onSuccess: () =>
      showToast({
        tone: 'success',
        title: t('wallet.receipt.emailed'),
        message: t('wallet.receipt.emailedTo', { email }),
      }),
    onError: showErrorToast,
  });

  return (
    <Button
      variant="soft"
      icon={EnvelopeSimpleIcon}
      label={t('wallet.receipt.email')}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate()}
    />
  );
}

function ReceiptSkeleton() {
  return (
    <SkeletonGroup>
      {[160, 140, 180].map(height => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}
