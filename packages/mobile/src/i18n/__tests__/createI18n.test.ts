import { createI18n } from '../createI18n';
import { ro } from '../ro';

it.each([
  [1, 'Renunți la o zi plătită'],
  [2, 'Renunți la 2 zile plătite'],
  [20, 'Renunți la 20 de zile plătite'],
])('picks the Romanian plural form for %i', (count, expected) => {
  expect(createI18n('ro').t('deletion.forfeit.title', { count })).toBe(
    expected
  );
});

it('writes Romanian with commas below, not cedillas', () => {
  expect(JSON.stringify(ro)).not.toMatch(/[şţ]/i);
});
