import { CardRow } from './CardRow';
import type { Payment } from './usePayment';

/** Shows the card above a screen's pay button. It renders nothing without a card. */
export function SelectedCardRow({ payment }: { payment: Payment }) {
  const { card, sheet } = payment;
  if (!card) return null;
  return <CardRow card={card} onChange={() => sheet.openAtStep('cards')} />;
}
