// A link mail omits the rider's name: the address may belong to a stranger.
import type { Language, Localized } from '../../config/language.js';
import type { EmailLinkPurpose } from '../../db/tables/account.js';
import type { MailContent } from '../renderMail.js';

type MailText = Pick<MailContent, 'subject' | 'paragraphs'>;

const LINK_TEXTS: Record<
  EmailLinkPurpose,
  Localized<MailText & { label: string }>
> = {
  sign_in: {
    en: {
      subject: 'Sign in to Drumo',
      paragraphs: [
        'Open this link on your phone. It works once, for 15 minutes.',
        "If you didn't ask for it, you can ignore this e-mail.",
      ],
      label: 'Sign in',
    },
    ro: {
      subject: 'Intră în contul Drumo',
      paragraphs: [
        'Deschide linkul pe telefon. Poate fi folosit o singură dată, în următoarele 15 minute.',
        'Dacă nu l-ai cerut tu, poți ignora acest e-mail.',
      ],
      label: 'Intră în cont',
    },
  },
  confirm_email: {
    en: {
      subject: 'Confirm your e-mail address',
      paragraphs: [
        'Open this link on the phone where you use Drumo. It works for 24 hours.',
        "If you didn't enter this address in Drumo, you can ignore this e-mail.",
      ],
      label: 'Confirm my address',
    },
    ro: {
      subject: 'Confirmă adresa de e-mail',
      paragraphs: [
        'Deschide linkul pe telefonul pe care folosești Drumo. Este valabil 24 de ore.',
        'Dacă nu ai introdus tu această adresă în Drumo, poți ignora acest e-mail.',
      ],
      label: 'Confirmă adresa',
    },
  },
  delete_data: {
    en: {
      subject: 'Confirm deleting your Drumo data',
      paragraphs: [
        'Open this link to see what will be erased and to confirm. It works for 15 minutes.',
        "If you didn't ask for it, ignore this e-mail and nothing will be deleted.",
      ],
      label: 'Review my request',
    },
    ro: {
      subject: 'Confirmă ștergerea datelor din Drumo',
      paragraphs: [
        'Deschide linkul ca să vezi ce se șterge și să confirmi. Este valabil 15 minute.',
        'Dacă nu ai cerut tu ștergerea, ignoră acest e-mail și nu ștergem nimic.',
      ],
      label: 'Vezi cererea',
    },
  },
};

const EMAIL_CHANGED_TEXTS: Localized<MailText> = {
  en: {
    subject: 'Your Drumo e-mail address was changed',
    paragraphs: [
      'Your account now uses another address, so you can no longer sign in with this one.',
      "If you didn't make this change, reply to this e-mail straight away.",
    ],
  },
  ro: {
    subject: 'Adresa de e-mail din contul Drumo a fost schimbată',
    paragraphs: [
      'Contul tău folosește acum altă adresă, așa că nu mai poți intra în cont cu aceasta.',
      'Dacă nu ai făcut tu schimbarea, răspunde imediat la acest e-mail.',
    ],
  },
};

export function buildEmailLinkMail(
  purpose: EmailLinkPurpose,
  language: Language,
  url: string
): MailContent {
  const { label, ...text } = LINK_TEXTS[purpose][language];
  return { language, ...text, action: { label, url } };
}

export function buildEmailChangedMail(language: Language): MailContent {
  return { language, ...EMAIL_CHANGED_TEXTS[language] };
}

export function buildDeletionMail(
  language: Language,
  erasureDate: string
): MailContent {
  const texts: Localized<MailText> = {
    en: {
      subject: 'We received your deletion request',
      paragraphs: [
        `We will erase your Drumo data on ${erasureDate}. You are signed out on every device, and no subscription will renew.`,
        'Changed your mind? Sign in before that date and withdraw the request.',
      ],
    },
    ro: {
      subject: 'Am primit cererea ta de ștergere',
      paragraphs: [
        `Îți ștergem datele din Drumo pe ${erasureDate}. Ai ieșit din cont pe toate dispozitivele și niciun abonament nu se mai reînnoiește.`,
        'Te-ai răzgândit? Intră în cont înainte de această dată și retrage cererea.',
      ],
    },
  };
  return { language, ...texts[language] };
}
