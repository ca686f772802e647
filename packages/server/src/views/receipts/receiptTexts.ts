import type { Localized } from '../../config/language.js';

const ENGLISH_TEXTS = {
  title: 'Receipt',
  seller: 'Seller',
  taxId: 'Tax ID',
  payment: 'Payment',
  item: 'Item',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  amount: 'Amount',
  net: 'Total before VAT',
  vat: 'VAT',
  total: 'Total paid',
  refunds: 'Refunds',
  refundStatus: { pending: 'in progress', succeeded: 'returned to the card' },
  footer: 'Thank you for travelling with Drumo. Prices include VAT.',
};

export const RECEIPT_TEXTS: Localized<typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ro: {
    title: 'Chitanță',
    seller: 'Vânzător',
    taxId: 'CUI',
    payment: 'Plată',
    item: 'Produs',
    quantity: 'Cant.',
    unitPrice: 'Preț unitar',
    amount: 'Valoare',
    net: 'Total fără TVA',
    vat: 'TVA',
    total: 'Total plătit',
    refunds: 'Rambursări',
    refundStatus: { pending: 'în curs', succeeded: 'returnat pe card' },
    footer: 'Îți mulțumim că mergi cu Drumo. Prețurile includ TVA.',
  },
};
