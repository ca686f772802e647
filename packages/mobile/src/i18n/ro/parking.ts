import type * as en from '../en/parking';
import type { RomanianTexts } from '../types';

export const parking: RomanianTexts<typeof en.parking> = {
  vehicle: {
    title: 'Vehicul',
    choose: 'Alege vehiculul',
    add: 'Adaugă un vehicul',
    addFirst: 'Adaugă numărul mașinii',
    addHint: 'Plata se verifică după număr.',
    parked: 'Deja parcat',
    changeLabel: 'Vehicul {{plate}}. Schimbă',
  },
  zone: {
    title: 'Zonă',
    choose: 'Alege zona',
    label: 'Zona {{code}}',
    mapLabel: 'Harta zonei {{code}}',
    tariff: '{{rate}} / 15 min · max. {{maximum}}',
    enterCode: 'Introdu codul zonei',
    detecting: 'Căutăm zona…',
    codeHint: 'Codul e pe indicatorul parcării.',
    outside:
      'Nu pari să fii într-o zonă cu plată. Dacă vezi un indicator, codul e pe el.',
    searchPlaceholder: 'Cod sau nume',
    useLocation: 'Folosește locația mea',
    locationMessage: 'Cu locația ta, Drumo găsește singur zona.',
    checkSign: 'Verifică indicatorul',
    warnings: {
      near_boundary: 'Ești aproape de marginea unei zone.',
      poor_accuracy: 'Locația ta e doar aproximativă.',
    },
  },
  duration: {
    title: 'Durată',
    until: 'până la {{time}}',
    paidHoursEnd: 'De la {{time}} parcarea e gratuită.',
    perMinute: 'Taxare la minut: dacă oprești, primești restul.',
  },
  free: {
    title: 'Gratuit acum',
    resumesToday: 'Taxarea reîncepe azi la {{time}}.',
    resumesLater: 'Taxarea reîncepe {{date}}, la {{time}}.',
    neverResumes: 'Zona nu are ore cu plată.',
    action: 'Nimic de plătit acum',
  },
  form: {
    continue: 'Continuă · {{price}}',
    signIn: 'Intră în cont · {{price}}',
    offline: 'Ești offline. Ai nevoie de internet ca să plătești parcarea.',
    needsConnection: 'Ai nevoie de internet ca să plătești parcarea.',
    orderLine: 'Parcare, {{duration}}',
    fineWarning: 'Verifică numărul și zona, ca să eviți o amendă.',
    endNote: 'Începe acum și ține până la {{time}}.',
  },
  pending: {
    title: 'Așteptăm confirmarea plății',
    start: 'Parcarea pentru {{plate}} începe abia după confirmare.',
    extension: 'Prelungirea pentru {{plate}} se adaugă după confirmare.',
    cancel: 'Anulează plata',
  },
  session: {
    active: 'Activă',
    endingSoon: 'Expiră curând',
    timeLeft: 'Timp rămas',
    from: 'De la {{time}}',
    until: 'Până la {{time}}',
    summary:
      '{{plate}} are parcarea plătită în zona {{code}} până la {{time}}.',
    details: 'Detalii',
    billing: {
      prepaid: 'Plată în avans · maximum {{maximum}}',
      per_minute: 'Taxare la minut · maximum {{maximum}}',
    },
    paid: '{{amount}} plătiți',
    refundNow: '{{amount}} înapoi dacă oprești',
    viewReceipts_one: 'Vezi chitanța',
    viewReceipts_few: 'Vezi cele {{count}} chitanțe',
    viewReceipts_other: 'Vezi cele {{count}} de chitanțe',
    parkAnother: 'Parchează alt vehicul',
    offline:
      'Ești offline. Parcarea rămâne plătită; ca s-o modifici ai nevoie de internet.',
    ended: 'Parcarea pentru {{plate}} a expirat la {{time}}.',
  },
  extend: {
    action: 'Prelungește',
    title: 'Prelungește parcarea',
    orderLine: 'Prelungire, {{duration}}',
    acknowledge: 'Am înțeles',
    refusals: {
      zone_maximum: {
        title: 'Ai atins durata maximă',
        message:
          'În zona {{code}} poți parca cel mult {{maximum}}, așa că nu mai poți prelungi. Parcarea expiră la {{time}}.',
      },
      paid_hours: {
        title: 'Nu e nevoie să prelungești',
        message:
          'Ai plătit până la {{time}}, iar la ora aceea parcarea în zona {{code}} e gratuită.',
      },
    },
  },
  stop: {
    action: 'Oprește',
    title: 'Oprești parcarea?',
    message:
      '{{plate}} nu va mai avea parcarea plătită. Banii se întorc pe cardul cu care ai plătit.',
    paid: 'Ai plătit',
    used: 'Ai parcat {{duration}}',
    refund: 'Primești înapoi',
    confirm: 'Oprește parcarea',
    cancel: 'Mai stau',
    done: 'Ai oprit parcarea',
    refunding: 'Îți returnăm {{amount}} pe card.',
  },
  reminder: {
    channel: 'Mementouri pentru parcare',
    notificationTitle: 'Parcarea expiră în curând',
    scheduled: {
      title: 'Memento la {{time}}',
      hint: 'Cu 10 minute înainte de expirare',
    },
    inexact: {
      title: 'Mementoul poate întârzia',
      hint: 'Permite alarmele ca să-l primești la {{time}}.',
    },
    denied: {
      title: 'Fără memento',
      hint: 'Permite notificările din setări.',
    },
    failed: {
      title: 'Fără memento',
      hint: 'Telefonul nu l-a putut seta. Pune-ți o alarmă la {{time}}.',
    },
  },
  history: {
    title: 'Parcări anterioare',
    emptyTitle: 'Încă nu ai parcări',
    emptyMessage: 'Parcările încheiate apar aici, cu chitanțele lor.',
    emptyAction: 'Plătește parcarea',
    receipts: 'Chitanțe',
    refunded: '{{amount}} returnați',
  },
};

export const parkingErrors: RomanianTexts<typeof en.parkingErrors> = {
  parking_zone_not_found: {
    title: 'Nu găsim zona',
    message: 'Verifică codul de pe indicatorul parcării.',
  },
  parking_free_now: {
    title: 'Acum parcarea e gratuită aici',
    message: 'Nu ți-am luat bani.',
  },
  parking_beyond_paid_hours: {
    title: 'Durata intră în orele gratuite',
    message: 'Nu ți-am luat bani. Alege o durată mai scurtă.',
  },
  parking_maximum_reached: {
    title: 'Durata depășește limita zonei',
    message: 'Nu ți-am luat bani.',
  },
  parking_session_exists: {
    title: 'Acest vehicul are deja o sesiune de parcare',
    message: 'Nu ți-am luat bani.',
  },
  parking_session_not_active: {
    title: 'Parcarea nu este activă',
    message: 'Dacă mai stai, plătește una nouă.',
  },
  parking_stop_unavailable: {
    title: 'Parcarea nu poate fi oprită',
    message: 'În zonele cu plată în avans expiră singură.',
  },
};
