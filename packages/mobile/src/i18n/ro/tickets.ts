import type * as en from '../en/tickets';
import type { RomanianTexts } from '../types';

export const tickets: RomanianTexts<typeof en.tickets> = {
  segments: { active: 'Active', history: 'Istoric' },
  sections: { tickets: 'Bilete', subscriptions: 'Abonamente' },
  status: {
    active: 'Activ',
    ending: 'Expiră',
    pending: 'În așteptare',
    past_due: 'Neplătit',
    expired: 'Expirat',
    refunded: 'Rambursat',
    cancelled: 'Anulat',
  },
  buy: 'Cumpără',
  buyAgain: 'Cumpără din nou',
  showQr: 'Arată codul QR',
  validUntilTime: 'Valabil până la {{time}}',
  pendingMessage:
    'Încă nu poți călători cu el. Devine valabil imediat ce banca confirmă, așa că nu plăti din nou.',
  empty: {
    title: 'Încă nu ai bilete',
    noneActive: 'Niciun bilet activ',
    message:
      'Biletele cumpărate apar aici și le poți arăta chiar și fără internet.',
    signIn: 'Ai deja un bilet? Intră în cont',
  },
  sync: {
    offline:
      'Ești offline. Biletele rămân valabile; ca să cumperi ai nevoie de internet.',
    failed: 'Nu ne putem conecta la Drumo acum. Biletele rămân valabile.',
    signedOut:
      'Nu mai ești în cont. Biletele de pe acest telefon rămân valabile.',
  },
  history: {
    emptyTitle: 'Niciun bilet în istoric',
    guestTitle: 'Intră în cont ca să vezi istoricul',
    message:
      'Biletele și abonamentele ajung aici când expiră, împreună cu chitanțele.',
  },
  purchase: {
    title: 'Cumpără un bilet',
    choose: 'Alege un bilet',
    quantity: 'Cantitate',
    startsAtOnce_one: 'Valabil imediat după plată',
    startsAtOnce_few: 'Valabile imediat după plată',
    startsAtOnce_other: 'Valabile imediat după plată',
    buyTickets_one: 'Cumpără biletul',
    buyTickets_few: 'Cumpără {{count}} bilete',
    buyTickets_other: 'Cumpără {{count}} de bilete',
    buyPass: 'Abonează-te',
    showOwnPass: 'Îl ai deja · Arată abonamentul',
    validityNote_one: 'Valabil de acum până la {{time}}.',
    validityNote_few: 'Valabile de acum până la {{time}}.',
    validityNote_other: 'Valabile de acum până la {{time}}.',
    renewalNote_one:
      'Începe azi și se reînnoiește zilnic. Poți renunța oricând.',
    renewalNote_few:
      'Începe azi și se reînnoiește la fiecare {{count}} zile. Poți renunța oricând.',
    renewalNote_other:
      'Începe azi și se reînnoiește la fiecare {{count}} de zile. Poți renunța oricând.',
    downloading: 'Nu plăti din nou. Apare aici imediat ce revine conexiunea.',
    alreadyValid: 'Ai deja acest bilet, valabil până la {{time}}.',
    alreadyPending:
      'O plată anterioară pentru acest bilet încă așteaptă confirmarea.',
    offline: 'Ești offline. Ai nevoie de internet ca să cumperi un bilet.',
    emptyTitle: 'Nimic de vânzare momentan',
    emptyMessage:
      'Încearcă mai târziu sau cumpără un bilet din altă parte înainte să urci.',
  },
  view: {
    ticket: 'Biletul tău',
    pass: 'Abonamentul tău',
    position: 'Biletul {{position}} din {{total}}',
    previous: 'Biletul anterior',
    next: 'Biletul următor',
    valid: 'Valabil',
    notValid: 'Nevalabil',
    qrCode: 'Cod QR {{code}}',
    timeLeft: 'Timp rămas',
    dayCount_one: '{{count}} zi',
    dayCount_few: '{{count}} zile',
    dayCount_other: '{{count}} de zile',
    validFrom: 'De la',
    validUntil: 'Până la',
    worksOffline: 'Salvat pe telefon. Merge și offline.',
    ended: {
      expired: 'Cumpără unul nou înainte să urci.',
      refunded: 'Banii se întorc pe cardul cu care ai plătit.',
      cancelled: 'Abonamentul s-a încheiat și nu se mai reînnoiește.',
    },
  },
  renewal: {
    scheduled: 'Se reînnoiește pe {{date}} · {{amount}} · {{card}}',
    cancelled: 'Este valabil până pe {{date}} și nu se reînnoiește.',
    pending: 'Confirmăm plata pentru reînnoire.',
    unconfirmed:
      'Conectează-te la internet până pe {{date}} ca să primești abonamentul reînnoit.',
    failed:
      'Reînnoirea nu a reușit. Abonamentul este valabil până pe {{date}}. Reînnoiește-l ca să-l păstrezi.',
    needsCard:
      'Abonamentul se reînnoiește pe {{date}}, dar nu ai un card valabil.',
    renew: 'Reînnoiește',
    note: 'Prelungește abonamentul până pe {{date}}. Nu pierzi nicio zi deja plătită.',
    renewed: 'Abonament reînnoit',
    resume: 'Reia reînnoirea',
    resumed: 'Reînnoirea este din nou activă',
  },
  cancellation: {
    action: 'Oprește reînnoirea',
    title: 'Oprești reînnoirea?',
    endsLater:
      'Abonamentul rămâne valabil până pe {{date}} și nu mai plătești nimic. Până atunci te poți răzgândi.',
    endsNow:
      'Zilele plătite s-au terminat, așa că abonamentul se încheie imediat.',
    keep: 'Păstrează reînnoirea',
    done: 'Reînnoire oprită',
  },
};

export const ticketsErrors: RomanianTexts<typeof en.ticketsErrors> = {
  product_unavailable: {
    title: 'Nu mai este de vânzare',
    message: 'Nu ți-am luat bani. Alege alt bilet.',
  },
  subscription_exists: {
    title: 'Ai deja acest abonament',
    message: 'Îl găsești în Bilete, de unde îl poți și reînnoi.',
  },
  subscription_ended: {
    title: 'Abonamentul s-a încheiat',
    message: 'Cumpără unul nou ca să călătorești în continuare.',
  },
  subscription_already_renewed: {
    title: 'Abonamentul este deja reînnoit',
    message: 'Nu ai plătit a doua oară.',
  },
  subscription_renewal_pending: {
    title: 'O reînnoire este deja în curs',
    message: 'Nu ai plătit a doua oară. Revino în câteva clipe.',
  },
};
