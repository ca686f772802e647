export interface CardIdentity {
  brand: string;
  last4: string;
}

const BRAND_NAMES: Record<string, string> = {
  amex: 'American Express',
  americanexpress: 'American Express',
  jcb: 'JCB',
  unionpay: 'UnionPay',
};

/** `Visa 4242` */
export function formatCardName({ brand, last4 }: CardIdentity): string {
  const brandName =
    BRAND_NAMES[brand] ?? brand.charAt(0).toUpperCase() + brand.slice(1);
  return `${brandName} ${last4}`;
}

/** Returns an unexpired card: the one with `preferredId`, the default, or any other. */
export function findPreferredCard<
  Card extends { id: string; isDefault: boolean; expiryStatus: string },
>(cards: Card[] = [], preferredId?: string): Card | undefined {
  const usableCards = cards.filter(card => card.expiryStatus !== 'expired');
  return (
    usableCards.find(card => card.id === preferredId) ??
    usableCards.find(card => card.isDefault) ??
    usableCards[0]
  );
}
