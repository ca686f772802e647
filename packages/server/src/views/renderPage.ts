import type { Language } from '../config/language.js';
import { html, type Html } from './html.js';
import { PAGE_STYLES } from './pageStyles.js';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export const DRUMO_MARK = html`<svg
  class="mark"
  width="60"
  height="60"
  viewBox="0 0 60 60"
  role="img"
  aria-label="Drumo"
>
  <rect width="60" height="60" rx="17" fill="#0761e0" />
  <path
    d="M18 42v-6a11 11 0 0 1 11-11h13m-7-7 7 7-7 7"
    fill="none"
    stroke="#fff"
    stroke-width="5"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

interface Page {
  language: Language;
  title: string;
  theme?: 'system' | 'light' | 'dark';
  head?: Html;
  body: Html;
}

export function renderPage(page: Page): string {
  return html`<!doctype html>
    <html lang="${page.language}" data-theme="${page.theme ?? 'system'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${page.title} · Drumo</title>
        ${PAGE_STYLES} ${page.head}
      </head>
      <body>
        <main>${page.body}</main>
      </body>
    </html>`.markup;
}
