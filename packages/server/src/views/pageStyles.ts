// The app's colour and size tokens, for server-rendered pages.
import { Html } from './html.js';

const DARK_TOKENS = `
  color-scheme: dark;
  --accent: #6aaeff; --accent-fill: #0a6cf0; --background: #121214;
  --surface: #1c1c1e; --surface-muted: #2c2c2e; --border: #38383a;
  --text: #ffffff; --text-secondary: #a6a6ac;
  --warning: #ffcf4d; --warning-soft: #372b0a; --danger: #ff7a70;`;

export const PAGE_STYLES = new Html(`<style>
:root {
  color-scheme: light;
  --accent: #0761e0; --accent-fill: #0761e0; --background: #fcfcfc;
  --surface: #ffffff; --surface-muted: #f2f2f7; --border: #e5e5ea;
  --text: #1c1c1c; --text-secondary: #66666b;
  --warning: #8a5200; --warning-soft: #fff3d6; --danger: #c9251b;
}
:root[data-theme='dark'] { ${DARK_TOKENS} }
@media (prefers-color-scheme: dark) {
  :root[data-theme='system'] { ${DARK_TOKENS} }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 16px/22px Inter, system-ui, -apple-system, Roboto, sans-serif;
}
main { max-width: 460px; margin: 0 auto; padding: 20px; }
h1 { margin: 0 0 12px; font-size: 30px; line-height: 36px; letter-spacing: -0.5px; }
h2 {
  margin: 24px 0 8px; color: var(--text-secondary); font-size: 12px;
  line-height: 16px; letter-spacing: 0.5px; text-transform: uppercase;
}
p { margin: 0 0 16px; color: var(--text-secondary); }
ul { margin: 0 0 16px; padding-left: 20px; }
li { margin-bottom: 4px; }
a { color: var(--accent); }
label { display: block; margin-top: 16px; color: var(--text-secondary); font-size: 14px; }
input, select {
  width: 100%; height: 50px; margin-top: 6px; padding: 0 16px;
  border: 1px solid var(--border); border-radius: 12px;
  background: var(--surface); color: var(--text); font: inherit; font-size: 16px;
}
input[aria-invalid='true'] { border-color: var(--danger); }
input:focus { outline: 2px solid var(--accent); outline-offset: -1px; }
.button {
  display: flex; width: 100%; min-height: 54px; margin: 16px 0; padding: 8px 16px;
  align-items: center; justify-content: center; border: 0; border-radius: 14px;
  background: var(--accent-fill); color: #ffffff; font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.7; }
.button.secondary { background: var(--surface-muted); color: var(--text); }
.button.danger { background: #c9251b; }
.error { margin: 6px 0 0; color: var(--danger); font-size: 14px; }
</style>`);

export const FONT_STYLES = new Html(`<style>
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(/fonts/regular); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(/fonts/bold); }
</style>`);
