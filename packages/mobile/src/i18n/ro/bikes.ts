import type * as en from '../en/bikes';
import type { RomanianTexts } from '../types';

export const bikes: RomanianTexts<typeof en.bikes> = {
  bikeName: 'Bicicleta {{bikeId}}',
  bikeCount_one: '{{count}} bicicletă',
  bikeCount_few: '{{count}} biciclete',
  bikeCount_other: '{{count}} de biciclete',
  dockCount_one: '{{count}} loc liber',
  dockCount_few: '{{count}} locuri libere',
  dockCount_other: '{{count}} de locuri libere',
  tariff: '{{fee}} deblocarea + {{rate}} pe minut început',
  map: {
    label: 'Harta stațiilor de biciclete',
    cluster_one: '{{count}} stație, {{bikes}}. Mărește harta',
    cluster_few: '{{count}} stații, {{bikes}}. Mărește harta',
    cluster_other: '{{count}} de stații, {{bikes}}. Mărește harta',
  },
  stations: {
    nearest: 'Stații din apropiere',
    all: 'Stații de biciclete',
    noLocation: 'Alege o stație de pe hartă sau din listă.',
    offline:
      'Ești offline. Ai nevoie de internet ca să deblochezi și să vezi date la zi.',
    emptyTitle: 'Încă nu sunt stații de biciclete',
    emptyMessage: 'Deocamdată nu se pot închiria biciclete în acest oraș.',
    emptyAction: 'Caută un traseu',
  },
  station: {
    bikes_one: 'bicicletă',
    bikes_few: 'biciclete',
    bikes_other: 'de biciclete',
    docks_one: 'loc liber',
    docks_few: 'locuri libere',
    docks_other: 'de locuri libere',
    updatedNow: 'actualizat acum',
    updatedAgo: 'actualizat acum {{age}}',
    outdated: 'datele pot fi vechi',
    closed: 'închisă',
    returnsOnly: 'doar returnări',
    notRenting: 'De aici nu poți închiria acum',
    notReturning: 'În această stație nu poți returna acum.',
    noBikes: 'Acum nu e nicio bicicletă aici',
    alternative: 'Găsești biciclete la {{name}} · {{distance}}',
    showAlternative: 'Arată stația',
  },
  unlock: {
    action: 'Deblochează',
    enterNumber: 'Introdu numărul bicicletei',
    numberLabel: 'Numărul bicicletei',
    numberHint: 'Îl găsești pe bicicletă, lângă codul QR.',
    numberInvalid: 'Introdu cifrele scrise pe bicicletă.',
    card: 'Plătești cu {{card}} după cursă',
    offline: 'Ești offline. Ai nevoie de internet ca să deblochezi.',
  },
  scanner: {
    title: 'Scanează codul',
    instruction: 'Îndreaptă camera spre codul QR de pe bicicletă',
    torchOn: 'Aprinde lanterna',
    torchOff: 'Stinge lanterna',
    scanAgain: 'Scanează din nou',
    foreignTitle: 'Nu este codul QR al unei biciclete',
    foreignMessage: 'Scanează codul de pe bicicletă sau introdu numărul ei.',
    denied: {
      title: 'Drumo nu are acces la cameră',
      message: 'Permite accesul din setări sau introdu numărul bicicletei.',
    },
    unavailable: {
      title: 'Nu putem folosi camera',
      message: 'Poți debloca bicicleta și cu numărul ei.',
    },
  },
  unlocking: {
    badge: 'Deblocare',
    title: 'Deblocăm bicicleta…',
    message:
      'Scoate-o din suport când auzi un clic. Poate dura până la 20 de secunde.',
    offline: 'Ești offline. Îți arătăm rezultatul când revine conexiunea.',
  },
  failure: {
    title: 'Deblocare nereușită',
    cancelledTitle: 'Cursă anulată',
    noCharge: 'Nu plătești nimic',
    noChargeMessage: 'Nu ți-am luat bani de pe card.',
    tryAgain: 'Încearcă altă bicicletă',
    timeout: {
      title: 'Bicicleta {{bikeId}} nu a răspuns',
      message: 'Dacă totuși se deblochează, împinge-o înapoi în suport.',
    },
    refused: {
      title: 'Bicicleta {{bikeId}} nu este disponibilă',
      message: 'Verifică numărul sau alege altă bicicletă.',
    },
    wrong_station: {
      title: 'Bicicleta {{bikeId}} este în altă stație',
      message: 'Verifică numărul și dacă ești în stația {{station}}.',
    },
    cancelled: {
      title: 'Operatorul a anulat cursa',
      message: 'Dacă ai bicicleta {{bikeId}}, las-o în orice suport liber.',
    },
    unlocked: {
      title: 'Împinge bicicleta {{bikeId}} înapoi în suport',
      message: 'S-a deblocat prea târziu, așa că am anulat cursa.',
    },
    docked: {
      title: 'Bicicleta {{bikeId}} este din nou în suport',
      message: 'Mulțumim! Acum poți debloca alta.',
    },
  },
  ride: {
    badge: 'În cursă',
    time: 'Timp',
    cost: 'Cost până acum',
    nearestDock: 'Cel mai aproape: {{name}}',
    freeCount_one: '{{count}} loc',
    freeCount_few: '{{count}} locuri',
    freeCount_other: '{{count}} de locuri',
    anyDock: 'Lasă bicicleta în orice stație ca să închei',
    offline:
      'Ești offline. Cursa se încheie oricum când pui bicicleta în suport.',
    end: 'Încheie cursa',
    bannerHint: 'Deschide Biciclete',
  },
  end: {
    title: 'Încheie cursa',
    instruction:
      'Împinge bicicleta în suport până auzi un clic, apoi confirmă stația.',
    search: 'Caută o stație',
    noMatch: 'Nicio stație care primește returnări nu are acest nume.',
    confirm: 'Încheie cursa aici',
    awayTitle: 'Nu ești într-o stație',
    awayMessage:
      'Mergi la o stație care primește returnări și pune bicicleta într-un suport liber.',
  },
  summary: {
    title: 'Rezumatul cursei',
    finished: 'Cursă încheiată',
    duration: 'Durată',
    cost: 'Cost',
    unknownStation: 'Bicicletă returnată',
    unlockFee: 'Taxă de deblocare',
    minutes: '{{minuteCount}} min × {{rate}}',
    receipt: 'Vezi chitanța',
    charging: 'Se confirmă plata…',
    paid: 'Ai plătit. Poți închiria din nou.',
    pay: 'Plătește {{amount}}',
    offline: 'Ești offline. Ai nevoie de internet pentru plăți și chitanțe.',
  },
  paymentStatus: {
    pending: 'Plată în curs',
    paid: 'Plătită',
    unpaid: 'Neplătită',
  },
  unpaid: {
    title: 'Ai de plătit {{amount}} pentru o cursă',
    message:
      'Plata cu cardul nu a reușit. Plătește cu orice card ca să poți închiria din nou.',
    action: 'Vezi și plătește',
  },
  history: {
    title: 'Cursele tale',
    emptyTitle: 'Încă nu ai curse',
    emptyMessage: 'Cursele și chitanțele lor vor apărea aici.',
    emptyAction: 'Găsește o bicicletă',
  },
};

export const bikesErrors: RomanianTexts<typeof en.bikesErrors> = {
  bike_stations_unavailable: {
    title: 'Nu putem încărca stațiile',
    message: 'Operatorul de biciclete nu răspunde. Încearcă puțin mai târziu.',
  },
  bike_operator_unavailable: {
    title: 'Operatorul de biciclete nu răspunde',
    message:
      'Încearcă puțin mai târziu. Plătești doar până când bicicleta ajunge în suport.',
  },
  bike_in_use: {
    title: 'Bicicleta este la altcineva',
    message: 'Verifică numărul sau alege altă bicicletă.',
  },
  bike_tariff_changed: {
    title: 'Tariful s-a schimbat',
    message: 'Verifică noul tarif, apoi deblochează din nou.',
  },
  station_not_renting: {
    title: 'Din această stație nu poți închiria',
    message: 'Alege altă stație de pe hartă.',
  },
  station_not_returning: {
    title: 'Stația nu primește returnări',
    message: 'Returnează bicicleta în altă stație.',
  },
  ride_in_progress: {
    title: 'Ai deja o cursă',
    message: 'Încheie-o înainte să deblochezi altă bicicletă.',
  },
  ride_not_started: {
    title: 'Cursa nu a început',
    message: 'Nu ai nimic de încheiat și nimic de plătit.',
  },
  ride_end_refused: {
    title: 'Stația nu a confirmat returnarea',
    message: 'Împinge bicicleta până auzi un clic sau încearcă alt suport.',
  },
  ride_unpaid: {
    title: 'Ai o cursă neplătită',
    message: 'Plătește-o ca să poți debloca altă bicicletă.',
  },
  ride_payment_pending: {
    title: 'O plată este deja în curs',
    message: 'Așteaptă rezultatul înainte să plătești din nou.',
  },
  ride_not_payable: {
    title: 'Nimic de plătit',
    message: 'Nu datorezi nimic pentru această cursă.',
  },
};
