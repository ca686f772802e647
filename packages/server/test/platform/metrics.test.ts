import { describe, expect } from 'vitest';
import { buildMetricsApp } from '../../src/plugins/metrics.js';
import { it } from '../support/fixtures.js';
import { createUnconfirmedRider } from '../support/riders.js';

async function readMetricsAfterSignUp(startServer) {
  let metricsApp;
  const server = await startServer({
    prepareApp(app, { database }) {
      metricsApp = buildMetricsApp(app, database);
    },
  });
  await createUnconfirmedRider(server);
  return (await metricsApp.inject('/metrics')).body;
}

describe('metrics', () => {
  it('count requests by route', async ({ startServer }) => {
    expect(await readMetricsAfterSignUp(startServer)).toContain(
      'drumo_http_request_duration_seconds_count{method="POST",route="/auth/sign-up",status="201"} 1'
    );
  });

  it('count due jobs', async ({ startServer }) => {
    expect(await readMetricsAfterSignUp(startServer)).toContain(
      'drumo_jobs{state="due"} 1'
    );
  });

  it('are not on the public listener', async ({ server }) => {
    expect((await server.guest.get('/metrics')).statusCode).toBe(404);
  });
});
