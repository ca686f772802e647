import type { Localized } from '../../../src/config/language.js';

const ENGLISH_TEXTS = {
  cardTitle: 'Card details',
  fields: {
    number: 'Card number',
    expiry: 'Expiry date',
    code: 'Security code',
  },
  errors: {
    number: 'Check the card number.',
    expiry: 'Check the date.',
    code: 'Enter 3 digits.',
  },
  expiryPlaceholder: 'MM/YY',
  save: 'Save card',
  testCards: 'Test cards',
  behaviours: {
    approve: 'Approves',
    decline: 'Declines',
    challenge: 'Asks to confirm',
  },
  challengeTitle: 'Confirm this payment',
  challengeHint: "Your bank needs to know it's you.",
  merchant: 'Merchant',
  amount: 'Amount',
  card: 'Card',
  approve: 'Approve payment',
  reject: 'Reject',
};

export const PAGE_TEXTS: Localized<typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ro: {
    cardTitle: 'Datele cardului',
    fields: {
      number: 'Numărul cardului',
      expiry: 'Data expirării',
      code: 'Cod de securitate',
    },
    errors: {
      number: 'Verifică numărul cardului.',
      expiry: 'Verifică data.',
      code: 'Introdu 3 cifre.',
    },
    expiryPlaceholder: 'LL/AA',
    save: 'Salvează cardul',
    testCards: 'Carduri de test',
    behaviours: {
      approve: 'Acceptă',
      decline: 'Refuză',
      challenge: 'Cere confirmare',
    },
    challengeTitle: 'Confirmă plata',
    challengeHint: 'Banca vrea să se asigure că ești tu.',
    merchant: 'Comerciant',
    amount: 'Sumă',
    card: 'Card',
    approve: 'Aprobă plata',
    reject: 'Respinge',
  },
};
