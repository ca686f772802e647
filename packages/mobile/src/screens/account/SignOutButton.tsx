import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ConfirmSheet } from '../../components';
import { useActiveTickets } from '../../hooks/useActiveTickets';
import { useSubscriptions } from '../../hooks/useSubscriptions';
import { useSignOut } from './useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { tickets } = useActiveTickets();
  const { subscriptions } = useSubscriptions();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = tickets.length + subscriptions.length;

  return (
    <>
      <Button
        variant="secondary"
        icon={SignOutIcon}
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        action={{
          label: t('account.signOut.action'),
          variant: count > 0 ? 'danger' : 'primary',
          onPress: () => void signOut(),
        }}
        onClose={() => setIsConfirming(false)}
      >
        {count > 0 && (
          <Banner
            tone="warning"
            message={t('account.signOut.ticketWarning', { count })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
