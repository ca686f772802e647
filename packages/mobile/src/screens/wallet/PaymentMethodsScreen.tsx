import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GuestState,
  OfflineBanner,
  QueryFallback,
  StackScreen,
} from '../../components';
import { AddCardSheet } from '../../components/payment/AddCardSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useToast } from '../../hooks/useToast';
import { SavedCards } from './SavedCards';

export function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const query = usePaymentMethods();
  const [isAdding, setIsAdding] = useState(false);
  const title = t('wallet.cards.title');

  if (!isSignedIn || !query.data) {
    return (
      <StackScreen title={title}>
        {isSignedIn ? <QueryFallback query={query} /> : <GuestState />}
      </StackScreen>
    );
  }

  const hasCards = query.data.length > 0;
  const addAction = {
    icon: PlusIcon,
    label: t('wallet.cards.add'),
    isDisabled: !isOnline,
    onPress: () => setIsAdding(true),
  };

  return (
    <StackScreen
      title={title}
      footer={hasCards && <Button {...addAction} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner message={t('wallet.cards.offline')} />
      {hasCards ? (
        <SavedCards cards={query.data} />
      ) : (
        <EmptyState
          icon={CreditCardIcon}
          title={t('wallet.cards.emptyTitle')}
          message={t('wallet.cards.emptyMessage')}
          action={addAction}
        />
      )}
      <AddCardSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdded={() =>
          showToast({ tone: 'success', title: t('wallet.cards.added') })
        }
      />
    </StackScreen>
  );
}
