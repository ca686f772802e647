import type { Localized } from '../../config/language.js';

const en = {
  title: 'Delete my data',
  lead: "Enter your account's address. We'll e-mail you a link to confirm.",
  emailLabel: 'E-mail',
  sendLink: 'E-mail me the link',
  link: {
    sent: {
      title: 'Check your inbox',
      lead: 'If that address has a Drumo account, we sent it a link. The link works for 15 minutes.',
      action: 'Use another address',
    },
    expired: {
      title: 'That link has expired',
      lead: 'A link works once, for 15 minutes.',
      action: 'Ask for a new one',
    },
  },
  confirmationLead:
    "You'll be signed out on every device. Until your data is erased, you can sign in and withdraw the request.",
  erasedHeading: 'Erased within 30 days',
  erasedItems: [
    'Name, e-mail and phone',
    'Vehicles and parking plates',
    'Saved cards',
    'Tickets, favourite stops and ride history',
  ],
  keptHeading: 'Kept for accounting',
  keptItem: 'Orders, with no link to you',
  blockedLead:
    "You can't delete your data yet. Try again once these have ended:",
  blockerKinds: {
    ticket: 'Ticket',
    parking: 'Parking',
    ride: 'Bike ride',
    payment: 'Payment in progress',
  },
  formatEndTime: (time: string) => `until ${time}`,
  untilDocked: 'until you dock the bike',
  formatForfeitedDays: (dayCount: number) =>
    `Your subscription stops renewing. Paid days that you give up: ${dayCount}.`,
  formatUnpaidRide: (amount: string) =>
    `A bike ride of ${amount} is unpaid. You can pay for it in the app first.`,
  acceptedTitle: 'Request received',
  formatAcceptedLead: (date: string) =>
    `We will erase your data on ${date}. To withdraw the request, sign in to the app before then.`,
  errors: {
    invalid_email: 'Enter an address such as ana@example.com.',
    too_many_attempts:
      'Too many requests for this address. Try again in 15 minutes.',
  },
};

const ro: typeof en = {
  title: 'Șterge-mi datele',
  lead: 'Scrie adresa contului tău. Îți trimitem pe e-mail un link de confirmare.',
  emailLabel: 'E-mail',
  sendLink: 'Trimite-mi linkul',
  link: {
    sent: {
      title: 'Verifică mesajele',
      lead: 'Dacă adresa are un cont Drumo, am trimis acolo un link valabil 15 minute.',
      action: 'Folosește altă adresă',
    },
    expired: {
      title: 'Linkul a expirat',
      lead: 'Un link poate fi folosit o singură dată, în 15 minute.',
      action: 'Cere unul nou',
    },
  },
  confirmationLead:
    'Vei ieși din cont pe toate dispozitivele. Până la ștergere, poți intra în cont ca să retragi cererea.',
  erasedHeading: 'Se șterg în cel mult 30 de zile',
  erasedItems: [
    'Numele, adresa de e-mail și telefonul',
    'Vehiculele și numerele de înmatriculare',
    'Cardurile salvate',
    'Biletele, stațiile favorite și istoricul curselor',
  ],
  keptHeading: 'Se păstrează pentru contabilitate',
  keptItem: 'Comenzile, fără nicio legătură cu tine',
  blockedLead:
    'Încă nu îți poți șterge datele. Încearcă din nou după ce se încheie:',
  blockerKinds: {
    ticket: 'Bilet',
    parking: 'Parcare',
    ride: 'Cursă cu bicicleta',
    payment: 'Plată în curs',
  },
  formatEndTime: time => `până pe ${time}`,
  untilDocked: 'până returnezi bicicleta',
  formatForfeitedDays: dayCount =>
    `Abonamentul nu se mai reînnoiește. Zile plătite la care renunți: ${dayCount}.`,
  formatUnpaidRide: amount =>
    `Ai o cursă cu bicicleta neplătită, de ${amount}. O poți plăti mai întâi din aplicație.`,
  acceptedTitle: 'Am primit cererea',
  formatAcceptedLead: date =>
    `Îți ștergem datele pe ${date}. Ca să retragi cererea, intră în cont din aplicație până atunci.`,
  errors: {
    invalid_email: 'Scrie o adresă de forma ana@example.com.',
    too_many_attempts:
      'Prea multe cereri pentru această adresă. Încearcă din nou peste 15 minute.',
  },
};

export type DeletionFormError = keyof typeof en.errors;

export const DELETION_TEXTS: Localized<typeof en> = { en, ro };
