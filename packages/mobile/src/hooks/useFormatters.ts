import { createContext, useContext } from 'react';
import { createCityTimeFormatters } from '../helpers/cityTime';
import { createQuantityFormatters } from '../helpers/quantities';
import type { Language, LocalizedText } from '../services/generated';

export function createFormatters(language: Language, timeZone: string) {
  return {
    language,
    timeZone,
    ...createCityTimeFormatters(language, timeZone),
    ...createQuantityFormatters(language),
    getLocalizedText: (text: LocalizedText) => text[language],
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns formatters for the rider's language and the city's time zone. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters requires an AppProviders parent');
  }
  return formatters;
}
