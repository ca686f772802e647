// Leads to the scanner or to number entry, through Sign-in and adding a card where needed.
import { useNavigation } from '@react-navigation/native';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, OfflineBanner, TextButton } from '../../../components';
import { AddCardSheet } from '../../../components/payment/AddCardSheet';
import { findPreferredCard } from '../../../helpers/cards';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePaymentMethods } from '../../../hooks/usePaymentMethods';
import { useSignInGate } from '../../../hooks/useSignInGate';
import { useCurrentRides } from '../ride/useCurrentRides';
import { UnpaidRideBanner } from '../summary/UnpaidRideBanner';
import { BikeNumberSheet } from './BikeNumberSheet';
import type { UnlockTerms } from './useUnlockMutation';

type UnlockMethod = 'scan' | 'number';
type UnlockStep = 'idle' | 'loadingCards' | 'addingCard' | 'enteringNumber';

export function UnlockActions(terms: UnlockTerms) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cardsQuery = usePaymentMethods();
  const hasUnpaidRide = Boolean(useCurrentRides().data?.unpaidRide);
  const [step, setStep] = useState<UnlockStep>('idle');
  const [chosenMethod, setChosenMethod] = useState<UnlockMethod>('scan');

  function openMethod(method: UnlockMethod) {
    setStep(method === 'number' ? 'enteringNumber' : 'idle');
    if (method === 'scan')
      navigation.navigate('BikeScanner', { stationId: terms.stationId });
  }

  async function requireCard(method: UnlockMethod) {
    setChosenMethod(method);
    setStep('loadingCards');
    const cards = cardsQuery.data ?? (await cardsQuery.refetch()).data;
    // If the cards cannot be loaded, the server checks them.
    if (cards && !findPreferredCard(cards)) setStep('addingCard');
    else openMethod(method);
  }

  const startUnlock = useSignInGate(
    'bike',
    (method: UnlockMethod) => void requireCard(method)
  );

  if (hasUnpaidRide) return <UnpaidRideBanner />;

  return (
    <>
      <OfflineBanner message={t('bikes.unlock.offline')} />
      <View>
        <Button
          icon={ScanIcon}
          label={t('bikes.unlock.action')}
          isDisabled={!isOnline}
          isLoading={step === 'loadingCards'}
          onPress={() => startUnlock('scan')}
        />
        <TextButton
          variant="label"
          align="center"
          label={t('bikes.unlock.enterNumber')}
          isDisabled={!isOnline}
          onPress={() => startUnlock('number')}
        />
      </View>
      <AddCardSheet
        isOpen={step === 'addingCard'}
        onClose={() => setStep('idle')}
        onAdded={() => openMethod(chosenMethod)}
      />
      <BikeNumberSheet
        {...terms}
        isOpen={step === 'enteringNumber'}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
