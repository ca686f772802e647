// Prometheus metrics, served on a listener of their own so they are not public.
import fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database.js';
import { SECOND_MS } from '../helpers/time.js';

function registerRequestDuration(app: FastifyInstance, registry: Registry) {
  const histogram = new Histogram({
    name: 'drumo_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    histogram.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / SECOND_MS
    );
    done();
  });
}

function registerJobCount(database: Database, registry: Registry) {
  new Gauge({
    name: 'drumo_jobs',
    help: 'Queued jobs by state',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const { rows } = await sql<Record<string, number>>`
        select
          count(*) filter (where attempts = 0 and run_at <= now()) as due,
          count(*) filter (where last_error is not null) as failing
        from graphile_worker.jobs`.execute(database);
      for (const [state, jobCount] of Object.entries(rows[0] ?? {})) {
        this.set({ state }, jobCount);
      }
    },
  });
}

/** Instruments `app`, and returns the server that exposes `GET /metrics`. */
export function buildMetricsApp(
  app: FastifyInstance,
  database: Database
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerRequestDuration(app, registry);
  registerJobCount(database, registry);

  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics())
  );
}
