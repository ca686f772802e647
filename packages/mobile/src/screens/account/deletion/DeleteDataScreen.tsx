import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LargeTitle,
  OfflineBanner,
  QueryFallback,
  StackScreen,
  Text,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsSignedIn } from '../../../hooks/useIsSignedIn';
import type { DeletionStatus } from '../../../services/generated';
import { GuestScreen } from '../GuestScreen';
import { BlockerList } from './BlockerList';
import { DeletionConfirmSheet } from './DeletionConfirmSheet';
import { DeletionWarnings } from './DeletionWarnings';
import { ErasureSummary } from './ErasureSummary';
import { useDeletionStatus } from './useDeletionStatus';

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const query = useDeletionStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = query.data;

  if (!isSignedIn) return <GuestScreen />;

  const footer = (
    <Button
      variant="danger"
      label={t('deletion.title')}
      isDisabled={!isOnline || status?.blockers.length !== 0}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <StackScreen footer={footer} onRefresh={query.refetch}>
      <LargeTitle title={t('deletion.title')} />
      {status ? (
        <>
          <OfflineBanner message={t('deletion.offline')} />
          <DeletionOutlook status={status} />
          <ErasureSummary />
          <DeletionConfirmSheet
            isOpen={isConfirming}
            status={status}
            onClose={() => setIsConfirming(false)}
          />
        </>
      ) : (
        <QueryFallback query={query} offlineMessage={t('deletion.offline')} />
      )}
    </StackScreen>
  );
}

function DeletionOutlook({ status }: { status: DeletionStatus }) {
  const { t } = useTranslation();

  if (status.blockers.length > 0)
    return <BlockerList blockers={status.blockers} />;
  return (
    <>
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <DeletionWarnings status={status} />
    </>
  );
}
