// The typeface of the server-rendered pages.
import { createReadStream } from 'node:fs';
import { FONT_FILES } from '../views/fontFiles.js';
import type { Api } from './Api.js';

export function registerFontRoutes(api: Api): void {
  for (const [weight, filePath] of Object.entries(FONT_FILES)) {
    api.get(
      `/fonts/${weight}`,
      { config: { access: 'public' }, schema: { hide: true } },
      (_request, reply) =>
        reply
          .type('font/ttf')
          .header('Cache-Control', 'public, max-age=604800')
          .send(createReadStream(filePath))
    );
  }
}
