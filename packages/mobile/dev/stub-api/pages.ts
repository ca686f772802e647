const MODE_DESCRIPTIONS = {
  normal: 'Answers at once.',
  slow: 'Answers after a few seconds.',
  down: 'Drops every connection.',
  refuse: 'Refuses every request, with a reason.',
};

export type Mode = keyof typeof MODE_DESCRIPTIONS;

export const MODES = Object.keys(MODE_DESCRIPTIONS) as Mode[];

function renderPage(title: string, body: string): string {
  return `<!doctype html>
    <meta name="viewport" content="width=device-width" />
    <title>${title}</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.4 system-ui; }
      body { max-width: 480px; margin: 32px auto; padding: 0 20px; }
      button { width: 96px; height: 44px; margin-right: 12px; border: 0; border-radius: 12px; font: inherit; }
      [aria-pressed='true'] { background: #0761e0; color: #ffffff; }
    </style>
    <h1>${title}</h1>
    ${body}`;
}

export function renderControlPage(currentMode: Mode): string {
  const rows = MODES.map(
    mode =>
      `<p><button name="mode" value="${mode}" aria-pressed="${mode === currentMode}">${mode}</button>${MODE_DESCRIPTIONS[mode]}</p>`
  );
  return renderPage(
    'Drumo stub API',
    `<form method="post">${rows.join('')}</form>`
  );
}

export const CARD_FORM_PATH = '/dev/card-form';

export const CARD_FORM_PAGE = renderPage(
  'Test card',
  '<p>The stub API saves a test card without a form.</p>'
);
