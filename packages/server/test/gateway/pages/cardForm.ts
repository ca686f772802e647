import { z } from 'zod';
import type { PageOptions } from '../../../src/integrations/payments/PaymentGateway.js';
import { getExpiryStatus } from '../../../src/services/cards/cardExpiry.js';
import { Html, html } from '../../../src/views/html.js';
import {
  CARD_BEHAVIOURS,
  TEST_CARD_NUMBERS,
  type CardEntry,
} from '../testCards.js';
import { PAGE_TEXTS } from './pageTexts.js';
import { renderGatewayPage } from './renderGatewayPage.js';

export const cardFormSchema = z.object({
  number: z.string(),
  expiry: z.string(),
  code: z.string(),
});

type FormValues = z.infer<typeof cardFormSchema>;
type FieldName = keyof FormValues;

interface Submission {
  values: FormValues;
  invalidFields: FieldName[];
  entry: CardEntry;
}

const SCRIPT = new Html(String.raw`<script>
const { number, expiry, code } = document.forms[0].elements;
function groupDigits(input, groupSize, separator) {
  const groups = input.value.replace(/\D/g, '').match(new RegExp('.{1,' + groupSize + '}', 'g'));
  input.value = (groups ?? []).join(separator);
}
number.oninput = () => groupDigits(number, 4, ' ');
expiry.oninput = () => groupDigits(expiry, 2, '/');
for (const button of document.querySelectorAll('[data-number]')) {
  button.onclick = () => {
    [number.value, expiry.value, code.value] = [button.dataset.number, '12/35', '123'];
    number.oninput();
  };
}
</script>`);

export function validateCardForm(values: FormValues, now: Date): Submission {
  const [, month, year] = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(values.expiry) ?? [];
  const entry = {
    number: values.number.replaceAll(' ', ''),
    expMonth: Number(month),
    expYear: 2000 + Number(year),
  };
  const isValid = {
    number: /^\d{16}$/.test(entry.number),
    expiry: Boolean(month) && getExpiryStatus(entry, now) !== 'expired',
    code: /^\d{3}$/.test(values.code),
  };
  const fieldNames = cardFormSchema.keyof().options;
  return {
    values,
    entry,
    invalidFields: fieldNames.filter(name => !isValid[name]),
  };
}

export function renderCardForm(
  options: PageOptions,
  submission?: Submission
): string {
  const texts = PAGE_TEXTS[options.language];

  function renderField(name: FieldName, placeholder: string) {
    const isInvalid = submission?.invalidFields.includes(name) ?? false;
    return html`<div>
      <label for="${name}">${texts.fields[name]}</label>
      <input
        id="${name}"
        name="${name}"
        inputmode="numeric"
        autocomplete="off"
        maxlength="${placeholder.length}"
        placeholder="${placeholder}"
        value="${submission?.values[name]}"
        aria-invalid="${String(isInvalid)}"
      />
      ${isInvalid && html`<p class="error" role="alert">${texts.errors[name]}</p>`}
    </div>`;
  }

  const testCardButtons = CARD_BEHAVIOURS.map(
    behaviour =>
      html`<button type="button" data-number="${TEST_CARD_NUMBERS[behaviour]}">
        ${texts.behaviours[behaviour]}
      </button>`
  );
  return renderGatewayPage(
    options,
    texts.cardTitle,
    html`<form method="post">
        ${renderField('number', '0000 0000 0000 0000')}
        <div class="columns">
          ${renderField('expiry', texts.expiryPlaceholder)}
          ${renderField('code', 'CVC')}
        </div>
        <button class="button">${texts.save}</button>
      </form>
      <h2>${texts.testCards}</h2>
      <div class="chips">${testCardButtons}</div>
      ${SCRIPT}`
  );
}
