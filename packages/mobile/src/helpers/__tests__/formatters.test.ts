import { createCityTimeFormatters } from '../cityTime';
import { formatPlate, normalizePlate } from '../plates';
import { createQuantityFormatters } from '../quantities';
import { formatTimer } from '../time';

const english = createQuantityFormatters('en');
const cityTime = createCityTimeFormatters('en', 'Europe/Bucharest');

it.each([
  ['en', 600, '6.00\u00a0RON'],
  ['ro', 600, '6,00\u00a0RON'],
  ['en', 123_405, '1,234.05\u00a0RON'],
  ['ro', 123_405, '1.234,05\u00a0RON'],
])('formats money in %s: %i as %s', (language, amountMinor, expected) => {
  expect(createQuantityFormatters(language).formatMoney(amountMinor)).toBe(
    expected
  );
});

it.each([
  [544, '540\u00a0m'],
  [996, '1.0\u00a0km'],
  [2840, '2.8\u00a0km'],
  [14_200, '14\u00a0km'],
])('formats %i metres as %s', (metres, expected) => {
  expect(english.formatDistance(metres)).toBe(expected);
});

it.each([
  [45, '45\u00a0min'],
  [120, '2\u00a0h'],
  [75, '1\u00a0h 15\u00a0min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

it.each([
  [-5000, '00:00'],
  [3_600_000, '60:00'],
  [5_399_000, '1:29:59'],
])('formats a timer of %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

it.each([
  ['2027-01-11T22:05:00Z', '12\u00a0Jan, 00:05'],
  ['2027-03-28T00:59:00Z', '28\u00a0Mar, 02:59'],
  ['2027-03-28T01:00:00Z', '28\u00a0Mar, 04:00'],
])('formats %s in city time as %s', (instant, expected) => {
  expect(cityTime.formatDateTime(instant)).toBe(expected);
});

it('omits the date of a time on the reference day', () => {
  expect(
    cityTime.formatShortDateTime('2027-01-11T08:28:00Z', '2027-01-11')
  ).toBe('10:28');
});

it.each([
  ['2027-01-11T22:26:00Z', '00:26'],
  ['2027-01-12T21:26:00Z', '12\u00a0Jan, 23:26'],
])('formats %s, seen at 23:26 the day before, as %s', (instant, expected) => {
  expect(cityTime.formatShortDateTime(instant, '2027-01-11T21:26:00Z')).toBe(
    expected
  );
});

it('keeps the clock time when it adds a day across a clock change', () => {
  const epochMs = cityTime.addCityDays(Date.parse('2027-03-27T07:30:00Z'), 1);

  expect(new Date(epochMs).toISOString()).toBe('2027-03-28T06:30:00.000Z');
});

it('does not shift a calendar date by the time zone', () => {
  const { formatLongDate } = createCityTimeFormatters(
    'ro',
    'America/Los_Angeles'
  );

  expect(formatLongDate('2027-01-13')).toBe('13\u00a0ianuarie 2027');
});

it.each([
  ['bv 12 abc', 'BV 12 ABC'],
  ['B–123–xyz', 'B 123 XYZ'],
  ['MÜ-XY 1234', 'MUXY1234'],
])('shows the typed plate %s as %s', (text, expected) => {
  expect(formatPlate(normalizePlate(text))).toBe(expected);
});
