import type { PageOptions } from '../../../src/integrations/payments/PaymentGateway.js';
import { Html, html } from '../../../src/views/html.js';
import { FONT_STYLES } from '../../../src/views/pageStyles.js';
import { renderPage } from '../../../src/views/renderPage.js';

const STYLES = new Html(`<style>
main { padding: 0 20px; }
h1 { margin: 8px 0 4px; font-size: 20px; line-height: 26px; letter-spacing: 0; }
h2 { margin-top: 0; }
input { font-variant-numeric: tabular-nums; }
.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.chips { display: flex; gap: 8px; }
.chips button {
  flex: auto; min-height: 44px; padding: 0 8px; border: 0; border-radius: 12px;
  background: var(--surface-muted); color: var(--text); cursor: pointer;
  font: inherit; font-size: 13px; line-height: 16px;
}
.chips button:active { opacity: 0.7; }
dl { margin: 0; padding: 0 16px; border: 1px solid var(--border); border-radius: 16px; }
dl div { display: flex; justify-content: space-between; padding: 12px 0; }
dl div + div { border-top: 1px solid var(--border); }
dt { color: var(--text-secondary); }
dd { margin: 0; font-weight: 600; }
.button + .button { margin: -8px 0 0; }
</style>`);

export function renderGatewayPage(
  { language, theme }: PageOptions,
  title: string,
  body: Html
): string {
  const head = html`${FONT_STYLES}${STYLES}`;
  return renderPage({ language, theme, title, head, body });
}
