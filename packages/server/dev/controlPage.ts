// The page at /dev that shows and switches every stand-in.
import fastifyFormBody from '@fastify/formbody';
import type { AppContext } from '../src/appContext.js';
import type { Api } from '../src/routes/Api.js';
import { Html, html } from '../src/views/html.js';
import { FONT_STYLES } from '../src/views/pageStyles.js';
import { HTML_CONTENT_TYPE, renderPage } from '../src/views/renderPage.js';
import type { DevModule } from './DevModule.js';

// Forms post in the background and reload the page, so control routes can answer JSON.
const HEAD = new Html(`
<style>
  main { max-width: 760px; }
  section { margin: 16px 0; padding: 4px 16px 16px; border: 1px solid var(--border);
    border-radius: 16px; background: var(--surface); overflow-wrap: anywhere; }
  h2 { margin-top: 12px; }
  form + h2 { margin-top: 20px; }
  section p { margin: 12px 0 8px; }
  section ul { margin-bottom: 0; }
  form { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; margin: 8px 0; }
  label { margin: 0; }
  input, select { height: 44px; }
  button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 12px;
    background: var(--surface-muted); color: var(--text); font: inherit; cursor: pointer; }
  button[aria-pressed='true'] { background: var(--accent-fill); color: #ffffff; }
</style>
<script>
  addEventListener('submit', async event => {
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target, event.submitter));
    const url = event.submitter?.getAttribute('formaction') ?? event.target.getAttribute('action');
    const response = await fetch(url, { method: 'POST', body });
    if (response.ok) location.reload();
    else alert((await response.json()).detail);
  });
</script>`);

/** A row of buttons that posts the chosen value as the field `name`. */
export function renderChoice(choice: {
  path: string;
  name: string;
  values: readonly string[];
  selectedValue: string;
}): Html {
  const buttons = choice.values.map(
    value =>
      html`<button
        name="${choice.name}"
        value="${value}"
        aria-pressed="${String(value === choice.selectedValue)}"
      >
        ${value.replaceAll('_', ' ')}
      </button>`
  );
  return html`<form action="${choice.path}">${buttons}</form>`;
}

async function renderControlPage(context: AppContext, modules: DevModule[]) {
  const sections: Html[] = [];
  for (const module of modules) {
    const controls = await module.renderControls?.(context);
    if (controls) sections.push(html`<section>${controls}</section>`);
  }
  return renderPage({
    language: 'en',
    title: 'Dev controls',
    head: html`${FONT_STYLES}${HEAD}`,
    body: html`<h1>Drumo dev controls</h1>
      ${sections}`,
  });
}

export async function registerDevRoutes(
  api: Api,
  context: AppContext,
  modules: DevModule[]
): Promise<void> {
  await api.register(fastifyFormBody);
  api.get('/', async (_request, reply) =>
    reply
      .type(HTML_CONTENT_TYPE)
      .send(await renderControlPage(context, modules))
  );
  for (const module of modules) module.registerRoutes?.(api, context);
}
