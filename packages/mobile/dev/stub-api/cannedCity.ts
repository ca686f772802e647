import type * as Api from '../../src/services/generated';

export const CENTRE = { lat: 45.6427, lon: 25.5887 };

export const CITY: Api.City = {
  name: 'Brașov',
  timeZone: 'Europe/Bucharest',
  centre: CENTRE,
  bounds: null,
  attributions: [],
};

export const LINE: Api.Line = {
  name: '4',
  vehicleType: 'bus',
  colour: '#0761E0',
  textColour: '#FFFFFF',
};

export const CENTRAL_STOP: Api.Stop = {
  id: 'livada',
  name: 'Livada Poștei',
  lat: 45.6456,
  lon: 25.5885,
  lines: [LINE],
  towards: 'Gara Brașov',
  isTerminal: false,
};

export const STATION_STOP: Api.Stop = {
  ...CENTRAL_STOP,
  id: 'gara',
  name: 'Gara Brașov',
  lat: 45.6606,
  lon: 25.6125,
  towards: 'Livada Poștei',
};

export const STOPS = [CENTRAL_STOP, STATION_STOP];

const TIMED_TICKET: Api.Product = {
  id: 'timed-60',
  kind: 'timed',
  name: { en: '60-minute ticket', ro: 'Bilet de 60 de minute' },
  description: {
    en: 'Any city line for 60 min',
    ro: 'Orice linie urbană, 60 min',
  },
  validityArea: { en: 'All city lines', ro: 'Toate liniile urbane' },
  fareZones: ['urban'],
  validityMinutes: 60,
  periodDays: null,
  priceMinor: 400,
  currency: 'RON',
  active: true,
};

export const PRODUCTS: Api.Product[] = [
  TIMED_TICKET,
  {
    ...TIMED_TICKET,
    id: 'day',
    kind: 'day',
    name: { en: 'Day ticket', ro: 'Bilet de o zi' },
    description: {
      en: 'Any city line for 24 h',
      ro: 'Orice linie urbană, 24 h',
    },
    validityMinutes: 1440,
    priceMinor: 1200,
  },
  {
    ...TIMED_TICKET,
    id: 'pass-30',
    kind: 'subscription',
    name: { en: 'Monthly pass', ro: 'Abonament lunar' },
    description: { en: '30 days, auto-renews', ro: '30 de zile, cu reînnoire' },
    validityMinutes: null,
    periodDays: 30,
    priceMinor: 8000,
  },
];
