import type { Language } from '../../config/language.js';
import { html } from '../html.js';
import { renderBrowserPage } from './renderBrowserPage.js';

const TEXTS = {
  en: {
    sign_in: 'Sign in to Drumo',
    confirm_email: 'Confirm your address',
    lead: 'One more tap: continue in the app.',
    action: 'Open Drumo',
    hint: 'Nothing happens? Open our e-mail on the phone where Drumo is installed.',
  },
  ro: {
    sign_in: 'Intră în contul Drumo',
    confirm_email: 'Confirmă adresa',
    lead: 'Mai ai un pas: continuă în aplicație.',
    action: 'Deschide Drumo',
    hint: 'Nu se întâmplă nimic? Deschide e-mailul pe telefonul pe care ai instalat Drumo.',
  },
};

export function renderOpenAppPage(
  purpose: 'sign_in' | 'confirm_email',
  language: Language,
  appUrl: string
): string {
  const text = TEXTS[language];
  const content = html`<p>${text.lead}</p>
    <a class="button" href="${appUrl}">${text.action}</a>
    <p class="hint">${text.hint}</p>`;
  return renderBrowserPage(language, text[purpose], content);
}
