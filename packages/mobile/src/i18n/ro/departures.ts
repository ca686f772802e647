import type * as en from '../en/departures';
import type { RomanianTexts } from '../types';

export const departures: RomanianTexts<typeof en.departures> = {
  offline:
    'Pentru plecări ai nevoie de internet. Apar imediat ce revine conexiunea.',
  status: { live: 'live', scheduled: 'din orar', cancelled: 'anulat' },
  vehicles: {
    bus: 'Autobuzul',
    trolleybus: 'Troleibuzul',
    tram: 'Tramvaiul',
    metro: 'Metroul',
    train: 'Trenul',
    ferry: 'Bacul',
    cable: 'Telecabina',
    other: 'Linia',
  },
  stop: {
    towards: 'spre {{name}}',
    terminal: 'capăt de linie',
    allDirections: 'toate direcțiile',
    lines_one: 'linia {{names}}',
    lines_few: 'liniile {{names}}',
    lines_other: 'liniile {{names}}',
  },
  search: {
    placeholder: 'Caută o stație',
    emptyTitle: 'Nicio stație cu acest nume',
    emptyMessage:
      'Verifică ce ai scris sau încearcă un singur cuvânt din nume.',
    clear: 'Șterge căutarea',
  },
  nearby: {
    title: 'În apropiere',
    withoutLocation:
      'Pentru stațiile din apropiere avem nevoie de locația ta. Poți căuta o stație după nume.',
    emptyTitle: 'Nicio stație în apropiere',
    emptyMessage:
      'Nu e niciuna la mai puțin de 2 km. Caută o stație după nume.',
  },
  favourites: {
    title: 'Favorite',
    add: 'Adaugă la favorite',
    remove: 'Scoate de la favorite',
    hintTitle: 'Stațiile tale, la îndemână',
    hintMessage: 'Caută o stație și apasă pe stea ca să-i vezi plecările aici.',
    loadFailed: 'Nu am putut încărca stațiile tale favorite.',
  },
  departure: {
    summary: '{{vehicle}} {{line}} spre {{direction}}',
    now: 'Acum',
    minutes: '{{minutes}} min',
    inMinutes_one: 'peste {{count}} minut',
    inMinutes_few: 'peste {{count}} minute',
    inMinutes_other: 'peste {{count}} de minute',
    atTime: 'la {{time}}',
    tomorrow: 'mâine',
    late: 'întârzie {{minutes}} min',
    early: '{{minutes}} min mai devreme',
    platform: 'Peronul {{code}}',
  },
  board: {
    updatedNow: 'Actualizat acum',
    updatedSeconds: 'Actualizat acum {{seconds}} s',
    updatedDuration: 'Actualizat acum {{duration}}',
    refreshFailed: 'Nu am putut actualiza orele.',
    endOfDay: 'Azi nu mai sunt plecări. Acestea sunt următoarele.',
    noServiceTitle: 'Nu mai sunt plecări',
    noServiceMessage:
      'Din această stație nu pleacă nimic în următoarele 7 zile.',
    expiredTitle: 'Orarul a expirat',
    expiredMessage: 'Plecările revin imediat ce orașul publică noul orar.',
    findAnother: 'Caută altă stație',
  },
};

export const departuresErrors: RomanianTexts<typeof en.departuresErrors> = {
  timetable_unavailable: {
    title: 'Orarul nu este încă disponibil',
    message: 'Încearcă din nou puțin mai târziu.',
  },
  stop_not_found: {
    title: 'Stația nu mai apare în orar',
    message: 'Poate a fost mutată sau desființată.',
  },
  favourite_limit_reached: {
    title: 'Lista de favorite e plină',
    message: 'Scoate o stație ca să poți adăuga alta.',
  },
};
