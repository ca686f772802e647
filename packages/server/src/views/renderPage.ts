import type { Language } from '../config/language.js';
import { html, type Html } from './html.js';
import { PAGE_STYLES } from './pageStyles.js';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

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
