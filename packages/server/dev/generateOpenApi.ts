// Writes openapi.json from the route schemas. No handler runs, so it needs no database.
import { writeFile } from 'node:fs/promises';
import fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { AppContext } from '../src/appContext.js';
import { configSchema } from '../src/config/config.js';
import { parseEnvironment } from '../src/config/parseEnvironment.js';
import { registerOpenApi } from '../src/plugins/openApi.js';
import { registerRoutes } from '../src/routes/index.js';
import { getDevelopmentDatabaseUrl } from '../test/support/databases.js';
import { createEnvironment } from '../test/support/environment.js';
import {
  serializeCompactDocument,
  type OpenApiDocument,
} from './compactOpenApi.js';

const config = parseEnvironment(
  configSchema,
  createEnvironment('http://localhost:3000', getDevelopmentDatabaseUrl())
);
const app = fastify();
app.setValidatorCompiler(validatorCompiler);
app.setSerializerCompiler(serializerCompiler);
await registerOpenApi(app);
registerRoutes(app, { config } as AppContext);
await app.ready();

await writeFile(
  new URL('../openapi.json', import.meta.url),
  serializeCompactDocument(app.swagger() as OpenApiDocument)
);
