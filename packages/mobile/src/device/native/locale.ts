import { getLocales } from 'react-native-localize';
import type { Locale } from '../Locale';

export const locale: Locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
