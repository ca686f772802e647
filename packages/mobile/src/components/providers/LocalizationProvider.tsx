import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useCity } from '../../hooks/useCity';
import { createFormatters, FormattersContext } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

/** Applies until the server has named the city's time zone. */
const DEFAULT_TIME_ZONE = 'Europe/Bucharest';

export function LocalizationProvider({ children }: { children: ReactNode }) {
  const { i18n } = useServices();
  const language = useAppStore('preferences', state => state.language);
  const timeZone = useCity()?.timeZone ?? DEFAULT_TIME_ZONE;
  const formatters = useMemo(
    () => createFormatters(language, timeZone),
    [language, timeZone]
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
