import { useTranslation } from 'react-i18next';
import { Sheet } from '../overlays/Sheet';
import { CardForm, type CardFormProps } from './CardForm';

interface AddCardSheetProps extends CardFormProps {
  isOpen: boolean;
  /** Also called, before `onAdded`, when the card was saved. */
  onClose: () => void;
}

/** Saves a card without a payment. */
export function AddCardSheet({ isOpen, onClose, onAdded }: AddCardSheetProps) {
  const { t } = useTranslation();

  function handleAdded(paymentMethodId: string) {
    onClose();
    onAdded(paymentMethodId);
  }

  return (
    <Sheet
      isFullHeight
      title={t('wallet.cards.add')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <CardForm onAdded={handleAdded} />
    </Sheet>
  );
}
