import type { Language, Localized } from '../../config/language.js';
import { formatDate, formatMoney } from '../formatters.js';
import type { MailContent } from '../renderMail.js';

export interface SubscriptionNotice {
  kind: 'renewal_failed' | 'expired' | 'price_increase' | 'withdrawn';
  /** The calendar date that the text of this `kind` names. */
  date: string;
  priceMinor: number;
}

type BuildText = (values: {
  name: string;
  date: string;
  price: string;
}) => Pick<MailContent, 'subject' | 'paragraphs'>;

const TEXTS: Record<SubscriptionNotice['kind'], Localized<BuildText>> = {
  renewal_failed: {
    en: ({ name, date, price }) => ({
      subject: "We couldn't renew your pass",
      paragraphs: [
        `The ${price} payment for “${name}” didn't go through. Your pass still works until the end of ${date}.`,
        "We'll try again every day until then. To use another card, open Tickets in Drumo and tap Renew.",
      ],
    }),
    ro: ({ name, date, price }) => ({
      subject: 'Nu am putut reînnoi abonamentul',
      paragraphs: [
        `Plata de ${price} pentru „${name}” nu a reușit. Abonamentul rămâne valabil până pe ${date} inclusiv.`,
        'Până atunci încercăm din nou în fiecare zi. Ca să folosești alt card, deschide Bilete în Drumo și apasă Reînnoiește.',
      ],
    }),
  },
  expired: {
    en: ({ name, date }) => ({
      subject: 'Your pass has expired',
      paragraphs: [
        `We couldn't renew “${name}”, so its last day was ${date}. We won't charge you for it again.`,
        'Before your next trip, buy a ticket or a new pass in Drumo.',
      ],
    }),
    ro: ({ name, date }) => ({
      subject: 'Abonamentul tău a expirat',
      paragraphs: [
        `Nu am putut reînnoi „${name}”, așa că ultima zi de valabilitate a fost ${date}. Nu îți mai debităm cardul pentru el.`,
        'Înainte de următoarea călătorie, cumpără un bilet sau un abonament nou din Drumo.',
      ],
    }),
  },
  price_increase: {
    en: ({ name, date, price }) => ({
      subject: 'The price of your pass is changing',
      paragraphs: [
        `Renewals of “${name}” due on or after ${date} will cost ${price}.`,
        "If you'd rather stop, open Tickets in Drumo and tap Cancel renewal. You keep the days you have paid for.",
      ],
    }),
    ro: ({ name, date, price }) => ({
      subject: 'Prețul abonamentului se schimbă',
      paragraphs: [
        `Începând cu ${date}, reînnoirea pentru „${name}” va costa ${price}.`,
        'Dacă vrei să renunți, deschide Bilete în Drumo și oprește reînnoirea. Păstrezi zilele deja plătite.',
      ],
    }),
  },
  withdrawn: {
    en: ({ name, date }) => ({
      subject: "Your pass won't renew",
      paragraphs: [
        `“${name}” is no longer on sale. Yours works until the end of ${date}, and we won't charge you for it again.`,
        'You can see the current tickets and passes in Drumo.',
      ],
    }),
    ro: ({ name, date }) => ({
      subject: 'Abonamentul nu se mai reînnoiește',
      paragraphs: [
        `„${name}” nu se mai vinde. Al tău este valabil până pe ${date} inclusiv și nu îți mai debităm cardul pentru el.`,
        'Găsești în Drumo biletele și abonamentele disponibile.',
      ],
    }),
  },
};

export function buildSubscriptionMail(
  language: Language,
  productName: Localized<string>,
  { kind, date, priceMinor }: SubscriptionNotice
): MailContent {
  const text = TEXTS[kind][language]({
    name: productName[language],
    date: formatDate(new Date(date), language, 'UTC'),
    price: formatMoney(priceMinor, language),
  });
  return { language, ...text };
}
