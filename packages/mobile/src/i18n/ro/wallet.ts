import type * as en from '../en/wallet';
import type { RomanianTexts } from '../types';

const TRY_ANOTHER_CARD = 'Nu ți-am luat bani. Încearcă alt card.';
const TRY_AGAIN = 'Nu ți-am luat bani. Poți încerca din nou.';

export const wallet: RomanianTexts<typeof en.wallet> = {
  payment: {
    title: 'Confirmă și plătește',
    vat: 'TVA inclus ({{percent}}%)',
    total: 'Total',
    pay: 'Plătește {{amount}}',
    chooseCard: 'Alege cardul',
    changeCard: 'Schimbă cardul',
    challenge: 'Verificarea băncii',
    processing: 'Se confirmă plata…',
    retry: 'Reîncearcă',
    cancel: 'Anulează plata',
    newPrice: 'Totalul este acum {{amount}}. Încă nu ți-am luat bani.',
    offline: 'Ești offline. Ai nevoie de internet ca să plătești.',
    offlineAfterSending:
      'Ești offline. Verificăm plata imediat ce revine conexiunea.',
    unanswered: {
      title: 'Încă nu am primit răspuns',
      message:
        'Verificăm plata. Poți încerca din nou fără grijă: nu plătești de două ori.',
    },
    delayed: {
      title: 'Banca răspunde mai greu ca de obicei',
      message:
        'Nu plăti din nou. Poți închide fereastra, noi verificăm în continuare.',
    },
    paid: 'Plată confirmată',
    refunding: 'Îți returnăm banii pe card.',
    delivered: {
      ticket: 'Biletul te așteaptă în Bilete.',
      subscription: 'Abonamentul te așteaptă în Bilete.',
      parking: 'Parcarea este plătită.',
      bike: 'Cursa este plătită.',
    },
    undelivered: {
      ticket:
        'Nu ți-am luat bani și nu ai primit niciun bilet. Încearcă din nou sau cumpără unul din altă parte înainte să urci.',
      subscription:
        'Nu ți-am luat bani, iar abonamentul nu a fost cumpărat sau reînnoit. Încearcă peste câteva minute.',
      parking:
        'Nu ți-am luat bani, iar acest timp de parcare nu este plătit. Încearcă din nou sau plătește altfel.',
      bike: 'Nu ți-am luat bani, iar cursa a rămas neplătită. Încearcă peste câteva minute.',
    },
  },
  failure: {
    insufficient_funds: {
      title: 'Fonduri insuficiente',
      message: TRY_ANOTHER_CARD,
    },
    card_expired: { title: 'Cardul a expirat', message: TRY_ANOTHER_CARD },
    limit_exceeded: {
      title: 'Ai atins limita cardului',
      message: TRY_ANOTHER_CARD,
    },
    card_declined: {
      title: 'Banca a refuzat plata',
      message: TRY_ANOTHER_CARD,
    },
    authentication_failed: {
      title: 'Banca nu a confirmat plata',
      message: TRY_AGAIN,
    },
    authentication_required: {
      title: 'Banca are nevoie de confirmarea ta',
      message: TRY_AGAIN,
    },
    processing_error: { title: 'Plata nu a reușit', message: TRY_AGAIN },
    cancelled: { title: 'Plată anulată', message: 'Nu ți-am luat bani.' },
    expired: {
      title: 'Plata nu a fost confirmată la timp',
      message: TRY_AGAIN,
    },
    gateway_unavailable: {
      title: 'Nu putem primi plăți acum',
      message: 'Nu ți-am luat bani și nu s-a cumpărat nimic.',
    },
    not_fulfilled: {
      title: 'Nu am putut finaliza comanda',
      message: TRY_AGAIN,
    },
    not_received: {
      title: 'Plata nu a ajuns la noi',
      message: 'Nu ți-am luat bani și nu s-a cumpărat nimic.',
    },
  },
  page: {
    loading: 'Se deschide pagina securizată…',
    failed: 'Pagina securizată nu s-a încărcat',
  },
  cards: {
    title: 'Metode de plată',
    saved: 'Carduri salvate',
    add: 'Adaugă un card',
    added: 'Card salvat',
    default: 'Principal',
    defaultCard: 'Card principal',
    defaultUse: 'Pentru bilete, parcare și biciclete',
    makeDefault: 'Setează ca principal',
    madeDefault: '{{card}} este acum cardul principal',
    remove: 'Șterge cardul',
    removeTitle: 'Ștergi {{card}}?',
    removeMessage:
      'Îl ștergem din Drumo și de la procesatorul de plăți. Chitanțele rămân.',
    removed: 'Card șters',
    renewsPass: 'Abonamentul se reînnoiește cu acest card.',
    renewalMoves: 'După ce îl ștergi, folosim {{card}}.',
    renewalFails: 'Adaugă alt card, altfel următoarea reînnoire nu va reuși.',
    renewalCardExpiring:
      '{{card}} îți reînnoiește abonamentul și expiră curând. Adaugă un card nou ca să-l păstrezi.',
    expiry: {
      valid: 'Expiră în {{date}}',
      expiring: 'Expiră curând, în {{date}}',
      expired: 'A expirat în {{date}}',
    },
    security:
      'Numărul cardului rămâne la procesatorul de plăți. Drumo nu îl vede niciodată.',
    emptyTitle: 'Încă nu ai carduri',
    emptyMessage:
      'Adaugă un card o singură dată, apoi plătești bilete, parcare și biciclete din două atingeri.',
    offline:
      'Ești offline. Ai nevoie de internet ca să adaugi sau să modifici carduri.',
    loadFailed: 'Nu am putut încărca cardurile',
    setupFailed: 'Cardul nu a fost salvat',
    setupExpired: 'Formularul a stat deschis prea mult.',
    setupDeclined:
      'Banca nu l-a acceptat. Verifică datele sau încearcă alt card.',
  },
  receipts: {
    title: 'Chitanțe',
    emptyTitle: 'Încă nu ai chitanțe',
    emptyMessage:
      'Aici găsești chitanța fiecărei plăți pentru bilete, parcare și biciclete.',
    types: { parking: 'Parcare', bike: 'Cursă cu bicicleta' },
  },
  receipt: {
    title: 'Chitanță',
    status: {
      paid: 'Plătit',
      partlyRefunded: 'Rambursat parțial',
      refunded: 'Rambursat',
    },
    details: 'Detalii',
    number: 'Număr chitanță',
    card: 'Plătit cu',
    seller: 'Vânzător',
    taxId: 'CUI {{taxId}}',
    refunds: 'Rambursări',
    refundStatus: {
      pending: 'În drum spre cardul tău',
      succeeded: 'Returnat pe card',
    },
    email: 'Trimite-mi PDF-ul pe e-mail',
    offline: 'Ești offline. Ai nevoie de internet ca să primești PDF-ul.',
    emailed: 'Chitanța este pe drum',
    emailedTo: 'O trimitem la {{email}}.',
  },
};

export const walletErrors: RomanianTexts<typeof en.walletErrors> = {
  sales_unavailable: {
    title: 'Nu putem primi plăți acum',
    message: 'Nu ți-am luat bani. Încearcă peste câteva minute.',
  },
  price_changed: {
    title: 'Prețul s-a schimbat',
    message: 'Verifică noul total înainte să plătești.',
  },
  idempotency_key_reused: {
    title: 'Plata a fost deja trimisă',
    message: 'Verifică chitanțele înainte să plătești din nou.',
  },
  card_expired: wallet.failure.card_expired,
  card_required: {
    title: 'Ai nevoie de un card valabil',
    message: 'Adaugă unul din Cont, la Metode de plată.',
  },
  card_in_use: {
    title: 'Cursa cu bicicleta folosește acest card',
    message: 'Încheie cursa sau adaugă mai întâi alt card.',
  },
  card_limit_reached: {
    title: 'Nu mai poți salva alte carduri',
    message: 'Șterge unul pe care nu îl mai folosești.',
  },
};
