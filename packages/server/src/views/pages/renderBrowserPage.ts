// The layout of the pages that open in a browser, outside the app.
import type { Language } from '../../config/language.js';
import { Html, html } from '../html.js';
import { FONT_STYLES } from '../pageStyles.js';
import { renderPage } from '../renderPage.js';

const STYLES = new Html(`<style>
header {
  display: flex; gap: 10px; align-items: center; margin: 12px 0 32px;
  font-size: 20px; font-weight: 600; letter-spacing: -0.3px;
}
nav { display: flex; gap: 8px; justify-content: center; }
nav a { padding: 11px 12px; font-weight: 600; text-decoration: none; }
nav a[aria-current='true'] { color: var(--text-secondary); }
.hint { font-size: 14px; line-height: 20px; }
.notice {
  margin-bottom: 12px; padding: 12px 16px; border-radius: 14px;
  background: var(--warning-soft); color: var(--warning); font-size: 15px;
}
.rows {
  padding: 0 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface); list-style: none;
}
.rows li { margin: 0; padding: 12px 0; }
.rows li + li { border-top: 1px solid var(--border); }
.rows .hint { margin: 0; }
</style>`);

const HEADER = html`<header>
  <svg width="40" height="40" viewBox="0 0 60 60" aria-hidden="true">
    <rect width="60" height="60" rx="17" fill="#0761e0" />
    <path
      d="M18 42v-6a11 11 0 0 1 11-11h13m-7-7 7 7-7 7"
      fill="none"
      stroke="#fff"
      stroke-width="5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>
  Drumo
</header>`;

export function renderBrowserPage(
  language: Language,
  title: string,
  content: Html
): string {
  return renderPage({
    language,
    title,
    head: html`${FONT_STYLES}${STYLES}`,
    body: html`${HEADER}
      <h1>${title}</h1>
      ${content}`,
  });
}
