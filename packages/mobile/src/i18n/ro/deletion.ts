import type * as en from '../en/deletion';
import type { RomanianTexts } from '../types';

export const deletion: RomanianTexts<typeof en.deletion> = {
  title: 'Șterge-mi datele',
  introduction:
    'Contul se închide imediat. Așteptăm 14 zile, în caz că te răzgândești, apoi îți ștergem datele definitiv.',
  offline: 'Ești offline. Ai nevoie de internet ca să îți ștergi datele.',
  keepAccount: 'Păstrează contul',
  cleared: {
    title: 'Dispar imediat de pe telefon',
    phoneData: 'Locuri salvate, căutări și mementouri',
  },
  erased: {
    title: 'Se șterg în cel mult 30 de zile',
    profile: 'Nume, e-mail și telefon',
    vehicles: 'Vehicule și numere de înmatriculare',
    cards: 'Carduri salvate',
    history: 'Stații favorite și istoricul curselor',
  },
  kept: {
    title: 'Rămân pentru contabilitate',
    orders: 'Comenzile, fără legătură cu tine',
  },
  blocked: {
    reason: 'Mai ai {{items}}.',
    conjunction: '{{others}} și {{last}}',
    retryAfter: 'Încearcă din nou după {{time}}.',
    retryLater_one: 'Încearcă din nou după ce se încheie.',
    retryLater_few: 'Încearcă din nou după ce se încheie toate.',
    retryLater_other: 'Încearcă din nou după ce se încheie toate.',
    inProgress: 'În desfășurare',
    endsAt: 'Până la {{time}}',
    settlesBy: 'Plata se încheie până la {{time}}',
    names: {
      ticket: 'Bilet',
      parking: 'Parcare',
      ride: 'Cursă cu bicicleta',
      payment: 'Plată',
    },
    counts: {
      ticket_one: 'un bilet valabil',
      ticket_few: '{{count}} bilete valabile',
      ticket_other: '{{count}} de bilete valabile',
      parking_one: 'o parcare activă',
      parking_few: '{{count}} parcări active',
      parking_other: '{{count}} de parcări active',
      ride_one: 'o cursă în desfășurare',
      ride_few: '{{count}} curse în desfășurare',
      ride_other: '{{count}} de curse în desfășurare',
      payment_one: 'o plată în curs',
      payment_few: '{{count}} plăți în curs',
      payment_other: '{{count}} de plăți în curs',
    },
  },
  forfeit: {
    title_one: 'Renunți la o zi plătită',
    title_few: 'Renunți la {{count}} zile plătite',
    title_other: 'Renunți la {{count}} de zile plătite',
    message:
      'Abonamentul se oprește imediat, fără rambursare, și nu se mai reînnoiește.',
  },
  unpaidRide: {
    title: 'Ai o cursă neplătită: {{amount}}',
    message:
      'O poți plăti mai întâi. Altfel rămâne în contabilitate ca neplătită, fără legătură cu tine.',
    action: 'Plătește cursa',
  },
  confirm: {
    title: 'Îți ștergi datele?',
    message:
      'Vei ieși acum din cont pe toate dispozitivele. După 14 zile, nu mai putem recupera nimic.',
    action: 'Da, șterge datele',
  },
  requested: {
    title: 'Am primit cererea ta',
    message:
      'Ai ieșit din cont, iar datele de pe telefon au fost șterse. Restul datelor se șterg pe {{date}}. Îți trimitem detaliile pe e-mail.',
    withdrawal: 'Te-ai răzgândit? Intră în cont până atunci ca să îl păstrezi.',
  },
  pending: {
    title: 'Datele tale vor fi șterse pe {{date}}',
    message:
      'Ne-ai cerut să ștergem acest cont. Dacă îl păstrezi, primești totul înapoi, inclusiv zilele de abonament plătite care au rămas.',
    withdrawn: 'Contul tău este din nou activ',
  },
};
