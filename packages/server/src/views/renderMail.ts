import type { Language } from '../config/language.js';
import { Html, html } from './html.js';

export interface MailContent {
  language: Language;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
}

// Many mail clients drop style sheets, so the light theme is inline.
const BODY_STYLE = 'margin:0;padding:24px 12px;background:#f2f2f7';
const CARD_STYLE =
  'max-width:440px;margin:0 auto;padding:28px 24px 12px;border-radius:20px;background:#ffffff;color:#1c1c1c;font:16px/24px Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif';
const BRAND_STYLE = 'color:#0761e0;font-size:20px;font-weight:700';
const HEADING_STYLE = 'margin:20px 0 12px;font-size:24px;line-height:30px';
const BUTTON_STYLE =
  'display:block;margin:24px 0 16px;padding:15px 16px;border-radius:14px;background:#0761e0;color:#ffffff;font-weight:600;text-align:center;text-decoration:none';

const DARK_STYLES = new Html(`<style>
@media (prefers-color-scheme: dark) {
  body { background: #121214 !important; }
  .card { background: #1c1c1e !important; color: #ffffff !important; }
  .brand { color: #6aaeff !important; }
}
</style>`);

function renderMailHtml(content: MailContent): string {
  const { language, subject, paragraphs, action } = content;
  const button =
    action &&
    html`<a href="${action.url}" style="${BUTTON_STYLE}">${action.label}</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        ${DARK_STYLES}
      </head>
      <body style="${BODY_STYLE}">
        <div class="card" style="${CARD_STYLE}">
          <div class="brand" style="${BRAND_STYLE}">Drumo</div>
          <h1 style="${HEADING_STYLE}">${subject}</h1>
          ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)} ${button}
        </div>
      </body>
    </html>`.markup;
}

export function renderMail(content: MailContent) {
  const { subject, paragraphs, action } = content;
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return {
    subject,
    text: [...paragraphs, ...actionLines].join('\n\n'),
    html: renderMailHtml(content),
  };
}
