import type { Language } from '../config/language.js';
import { html } from './html.js';

export interface MailContent {
  language: Language;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
}

// Mail clients drop style sheets, so the styles are inline.
const BODY_STYLE =
  'max-width:480px;margin:0 auto;padding:32px 20px;color:#1c1c1c;font:16px/24px Inter,Helvetica,Arial,sans-serif';
const BUTTON_STYLE =
  'display:inline-block;padding:15px 28px;border-radius:14px;background:#0761e0;color:#ffffff;font-weight:600;text-decoration:none';

function renderMailHtml(content: MailContent): string {
  const { language, subject, paragraphs, action } = content;
  return html`<!doctype html>
    <html lang="${language}">
      <body>
        <div style="${BODY_STYLE}">
          <p style="color:#0761e0;font-size:20px;font-weight:700">Drumo</p>
          <h1 style="font-size:24px;line-height:30px">${subject}</h1>
          ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
          ${
            action &&
            html`<a href="${action.url}" style="${BUTTON_STYLE}"
              >${action.label}</a
            >`
          }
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
