import escapeHtml from 'escape-html';

/** Markup that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined;

function renderValue(value: HtmlValue | HtmlValue[]): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Html) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

function renderTemplate(
  literals: TemplateStringsArray,
  ...values: (HtmlValue | HtmlValue[])[]
): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}

/** Template tag that escapes every interpolated value that is not `Html`. */
export const html = renderTemplate;
