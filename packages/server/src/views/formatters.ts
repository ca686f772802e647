// Money and dates as riders read them in mail, receipts and pages.
import type { Language, Localized } from '../config/language.js';

const LOCALES: Localized<string> = { ro: 'ro-RO', en: 'en-GB' };

/** Returns `6.00 RON` in English and `6,00 RON` in Romanian. */
export function formatMoney(amountMinor: number, language: Language): string {
  const amount = (amountMinor / 100).toLocaleString(LOCALES[language], {
    minimumFractionDigits: 2,
  });
  return `${amount} RON`;
}

export function formatDate(
  instant: Date,
  language: Language,
  timeZone: string
): string {
  return instant.toLocaleString(LOCALES[language], {
    dateStyle: 'long',
    timeZone,
  });
}

export function formatDateTime(
  instant: Date,
  language: Language,
  timeZone: string
): string {
  return instant.toLocaleString(LOCALES[language], {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
}
