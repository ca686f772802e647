import type { Language } from '../../config/language.js';
import { formatDate, formatDateTime, formatMoney } from '../formatters.js';
import { html, type Html } from '../html.js';
import type { DeletionBlocker, DeletionStatus } from './DeletionStatus.js';
import { DELETION_TEXTS, type DeletionFormError } from './deletionTexts.js';
import { renderBrowserPage } from './renderBrowserPage.js';

export interface DeletionPageOptions {
  language: Language;
  timeZone: string;
  /** The URL of the request form. */
  formUrl: string;
}

const LANGUAGE_NAMES = { ro: 'Română', en: 'English' };

function renderDataLists(language: Language): Html {
  const text = DELETION_TEXTS[language];
  return html`<h2>${text.erasedHeading}</h2>
    <ul class="rows">
      ${text.erasedItems.map(item => html`<li>${item}</li>`)}
    </ul>
    <h2>${text.keptHeading}</h2>
    <ul class="rows">
      <li>${text.keptItem}</li>
    </ul>`;
}

function renderLanguageLinks({ language, formUrl }: DeletionPageOptions): Html {
  const links = Object.entries(LANGUAGE_NAMES).map(
    ([code, name]) =>
      html`<a
        href="${formUrl}?language=${code}"
        lang="${code}"
        aria-current="${String(code === language)}"
        >${name}</a
      >`
  );
  return html`<nav>${links}</nav>`;
}

export function renderRequestPage(
  options: DeletionPageOptions,
  { email, error }: { email?: string; error?: DeletionFormError } = {}
): string {
  const { language, formUrl } = options;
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
          aria-invalid="${String(error !== undefined)}"
          required
        />
      </label>
      ${error && html`<p class="error" role="alert">${text.errors[error]}</p>`}
      <button class="button">${text.sendLink}</button>
    </form>
    ${renderDataLists(language)} ${renderLanguageLinks(options)}`;
  return renderBrowserPage(language, text.title, content);
}

/** States what became of the link, and leads back to the request form. */
export function renderLinkStatusPage(
  { language, formUrl }: DeletionPageOptions,
  linkStatus: 'sent' | 'expired'
): string {
  const { title, lead, action } = DELETION_TEXTS[language].link[linkStatus];
  const content = html`<p>${lead}</p>
    <a class="button secondary" href="${formUrl}?language=${language}">
      ${action}
    </a>`;
  return renderBrowserPage(language, title, content);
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
  return html`<li>
    <strong>${plate ? `${name} · ${plate}` : name}</strong>
    <p class="hint">${endText}</p>
  </li>`;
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
  return html`<p>${text.confirmationLead}</p>
    ${notices.map(notice => notice && html`<div class="notice">${notice}</div>`)}
    ${renderDataLists(language)}
    <form method="post">
      <button class="button danger">${text.title}</button>
    </form>`;
}

function renderRefusal(
  options: DeletionPageOptions,
  blockers: DeletionBlocker[]
): Html {
  const text = DELETION_TEXTS[options.language];
  return html`<div class="notice" role="alert">${text.blockedLead}</div>
    <ul class="rows">
      ${blockers.map(blocker => renderBlocker(options, blocker))}
    </ul>`;
}

export function renderReviewPage(
  options: DeletionPageOptions,
  status: DeletionStatus
): string {
  const { language } = options;
  const content =
    status.blockers.length > 0
      ? renderRefusal(options, status.blockers)
      : renderConfirmation(language, status);
  return renderBrowserPage(language, DELETION_TEXTS[language].title, content);
}

export function renderAcceptedPage(
  { language, timeZone }: DeletionPageOptions,
  erasureAt: Date
): string {
  const text = DELETION_TEXTS[language];
  const lead = text.formatAcceptedLead(
    formatDate(erasureAt, language, timeZone)
  );
  return renderBrowserPage(language, text.acceptedTitle, html`<p>${lead}</p>`);
}
