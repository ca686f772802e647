export const CARD_BEHAVIOURS = ['approve', 'decline', 'challenge'] as const;

export type CardBehaviour = (typeof CARD_BEHAVIOURS)[number];

export const TEST_CARD_NUMBERS: Record<CardBehaviour, string> = {
  approve: '4242424242424242',
  decline: '4000000000009995',
  challenge: '5555555555553222',
};

export interface CardEntry {
  number: string;
  expMonth: number;
  expYear: number;
}

export function createCardEntry(behaviour: CardBehaviour): CardEntry {
  return { number: TEST_CARD_NUMBERS[behaviour], expMonth: 12, expYear: 2035 };
}

/** A card that is not one of the test cards approves. */
export function getCardBehaviour(last4: string): CardBehaviour {
  return (
    CARD_BEHAVIOURS.find(behaviour =>
      TEST_CARD_NUMBERS[behaviour].endsWith(last4)
    ) ?? 'approve'
  );
}
