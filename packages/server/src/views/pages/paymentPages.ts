// Pages for the web view inside the app's payment sheet.
import type { Localized } from '../../config/language.js';
import type { PageOptions } from '../../integrations/payments/PaymentGateway.js';
import { Html, html } from '../html.js';
import { renderPage } from '../renderPage.js';

type Appearance = Pick<PageOptions, 'language' | 'theme'>;

const TEXTS: Localized<{ cardForm: string; confirming: string }> = {
  en: { cardForm: 'Card details', confirming: 'Confirming with your bank…' },
  ro: { cardForm: 'Datele cardului', confirming: 'Confirmăm cu banca ta…' },
};

const SHEET_STYLES = new Html(`<style>
iframe { position: fixed; inset: 0; width: 100%; height: 100%; border: 0; }
[role='status'] {
  position: fixed; inset: 0; display: grid; gap: 16px;
  place-content: center; justify-items: center;
}
.spinner {
  width: 32px; height: 32px; border: 3px solid var(--border); border-radius: 50%;
  border-top-color: var(--accent); animation: spin 0.9s linear infinite;
}
@keyframes spin { to { transform: rotate(1turn); } }
</style>`);

/** The gateway serves its form only to an iframe whose referrer is our origin. */
export function renderCardFormPage(
  { language, theme }: Appearance,
  gatewayFormUrl: string
): string {
  const title = TEXTS[language].cardForm;
  return renderPage({
    language,
    theme,
    title,
    head: SHEET_STYLES,
    body: html`<iframe
      title="${title}"
      src="${gatewayFormUrl}"
      referrerpolicy="strict-origin"
    ></iframe>`,
  });
}

/** States no result: the app learns it from the API and then closes the web view. */
export function renderReturnPage({ language, theme }: Appearance): string {
  const title = TEXTS[language].confirming;
  return renderPage({
    language,
    theme,
    title,
    head: SHEET_STYLES,
    body: html`<div role="status">
      <div class="spinner"></div>
      <p>${title}</p>
    </div>`,
  });
}
