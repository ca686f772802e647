import type { Language } from '../../config/language.js';
import { formatDate, formatDateTime, formatMoney } from '../formatters.js';
import { html, type Html } from '../html.js';
import { DRUMO_MARK, renderPage } from '../renderPage.js';
import type { DeletionBlocker, DeletionStatus } from './DeletionStatus.js';
import { DELETION_TEXTS, type DeletionFormError } from './deletionTexts.js';

export interface DeletionPageOptions {
  language: Language;
  timeZone: string;
  /** The URL of the request form. */
  formUrl: string;
}

function renderLayout(language: Language, title: string, content: Html) {
  const body = html`${DRUMO_MARK}
    <h1>${title}</h1>
    ${content}`;
  return renderPage({ language, title, body });
}

function renderDataLists(language: Language): Html {
  const text = DELETION_TEXTS[language];
  return html`<h2>${text.erasedHeading}</h2>
    <ul>
      ${text.erasedItems.map(item => html`<li>${item}</li>`)}
    </ul>
    <h2>${text.keptHeading}</h2>
    <ul>
      <li>${text.keptItem}</li>
    </ul>`;
}

export function renderRequestPage(
  { language, formUrl }: DeletionPageOptions,
  { email, error }: { email?: string; error?: DeletionFormError } = {}
): string {
  const text = DELETION_TEXTS[language];
  const content = html`<p>${text.lead}</p>
    <form method="post" action="${formUrl}?language=${language}">
      <label>
        ${text.emailLabel}
        <input
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          required
        />
      </label>
      ${error && html`<p class="error" role="alert">${text.errors[error]}</p>`}
      <button class="button">${text.sendLink}</button>
    </form>
    ${renderDataLists(language)}
    <p>
      <a href="${formUrl}?language=ro" lang="ro">Română</a> ·
      <a href="${formUrl}?language=en" lang="en">English</a>
    </p>`;
  return renderLayout(language, text.title, content);
}

export function renderSentPage({ language }: DeletionPageOptions): string {
  const text = DELETION_TEXTS[language];
  return renderLayout(language, text.sentTitle, html`<p>${text.sentLead}</p>`);
}

function renderBlocker(
  { language, timeZone }: DeletionPageOptions,
  { kind, productName, plate, endsAt }: DeletionBlocker
): Html {
  const text = DELETION_TEXTS[language];
  const name = productName?.[language] ?? text.blockerKinds[kind];
  const endText = endsAt
    ? text.formatEndTime(formatDateTime(endsAt, language, timeZone))
    : text.untilDocked;
  return html`<li><strong>${name} ${plate}</strong> ${endText}</li>`;
}

function renderConfirmation(
  language: Language,
  { forfeitedDayCount, unpaidRide }: DeletionStatus
): Html {
  const text = DELETION_TEXTS[language];
  const notices = [
    forfeitedDayCount > 0 && text.formatForfeitedDays(forfeitedDayCount),
    unpaidRide &&
      text.formatUnpaidRide(formatMoney(unpaidRide.amountMinor, language)),
  ];
  return html`${notices.map(notice => notice && html`<div class="notice">${notice}</div>`)}
    ${renderDataLists(language)}
    <form method="post">
      <button class="button danger">${text.title}</button>
    </form>`;
}

export function renderReviewPage(
  options: DeletionPageOptions,
  status: DeletionStatus
): string {
  const { language } = options;
  const text = DELETION_TEXTS[language];
  const content =
    status.blockers.length > 0
      ? html`<div class="notice" role="alert">${text.blockedLead}</div>
          <ul>
            ${status.blockers.map(blocker => renderBlocker(options, blocker))}
          </ul>`
      : renderConfirmation(language, status);
  return renderLayout(language, text.title, content);
}

export function renderAcceptedPage(
  { language, timeZone }: DeletionPageOptions,
  erasureAt: Date
): string {
  const text = DELETION_TEXTS[language];
  const lead = text.formatAcceptedLead(
    formatDate(erasureAt, language, timeZone)
  );
  return renderLayout(language, text.acceptedTitle, html`<p>${lead}</p>`);
}
