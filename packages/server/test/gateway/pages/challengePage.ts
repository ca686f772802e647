import type { PageOptions } from '../../../src/integrations/payments/PaymentGateway.js';
import { formatMoney } from '../../../src/views/formatters.js';
import { html } from '../../../src/views/html.js';
import { PAGE_TEXTS } from './pageTexts.js';
import { renderGatewayPage } from './renderGatewayPage.js';

function renderDetail(label: string, value: string) {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderChallengePage(
  options: PageOptions,
  amountMinor: number,
  last4 = ''
): string {
  const texts = PAGE_TEXTS[options.language];
  return renderGatewayPage(
    options,
    texts.challengeTitle,
    html`<h1>${texts.challengeTitle}</h1>
      <p>${texts.challengeHint}</p>
      <dl>
        ${renderDetail(texts.merchant, 'Drumo')}
        ${renderDetail(texts.amount, formatMoney(amountMinor, options.language))}
        ${renderDetail(texts.card, `•••• ${last4}`)}
      </dl>
      <form method="post">
        <button class="button" name="result" value="passed">
          ${texts.approve}
        </button>
        <button class="button secondary" name="result" value="failed">
          ${texts.reject}
        </button>
      </form>`
  );
}
