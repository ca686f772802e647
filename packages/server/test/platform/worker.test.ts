import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { startWorker } from '../../src/jobs/worker.js';
import { queueMail } from '../../src/services/mail/mailQueue.js';
import { enqueueOrderCheck } from '../../src/services/orders/reconciliation.js';
import { startFaultProxy } from '../support/faultProxy.js';
import { it } from '../support/fixtures.js';
import { createUnconfirmedRider } from '../support/riders.js';

async function lockQueuedJobs(server, lockAge) {
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'killed-replica', locked_at = now() - ${lockAge}::interval
  `.execute(server.database);
}

async function listJobs({ database }) {
  const query = sql`select locked_by, attempts from graphile_worker.jobs`;
  return (await query.execute(database)).rows;
}

describe('job worker', () => {
  it('runs a job that a request queued', async ({ server }) => {
    const worker = await startWorker(server.context);

    await createUnconfirmedRider(server);

    await expect
      .poll(() => server.mailer.messages, { timeout: 30_000 })
      .toHaveLength(1);
    await worker.stopWorker();
  });

  it('resumes after the database connection is lost during a job', async ({
    server,
    databaseUrl,
  }) => {
    const proxy = await startFaultProxy(databaseUrl);
    const config = { ...server.config, DATABASE_URL: proxy.url };
    const worker = await startWorker({ ...server.context, config });
    vi.spyOn(server.mailer, 'sendMessage').mockImplementationOnce(async () =>
      proxy.setMode('cut')
    );
    await createUnconfirmedRider(server);
    await expect
      .poll(() => server.logLines.join(), { timeout: 30_000 })
      .toContain('Failed to complete jobs');

    proxy.setMode('normal');
    await createUnconfirmedRider(server);

    await expect
      .poll(() => server.mailer.messages, { timeout: 30_000 })
      .toHaveLength(1);
    await worker.stopWorker();
    proxy.stopProxy();
  });

  it('sends a sign-in link ahead of queued notices', async ({
    server,
    rider,
  }) => {
    const notice = { language: 'en', subject: 'New prices', paragraphs: [] };
    await queueMail(server.database, rider, notice);
    await server.guest.post('/auth/link', { email: rider.email });

    await server.runDueJobs();

    expect(server.mailer.messages).toMatchObject([
      { subject: 'Sign in to Drumo' },
      { subject: 'New prices' },
    ]);
  });
});

describe('unlock_stale_jobs', () => {
  it('releases the jobs of a killed replica', async ({ server }) => {
    await createUnconfirmedRider(server);
    await lockQueuedJobs(server, '3 minutes');

    await server.runScheduledJob('unlock_stale_jobs');

    expect(await listJobs(server)).toMatchObject([{ lockedBy: null }]);
  });

  it('leaves a running job locked', async ({ server }) => {
    await createUnconfirmedRider(server);
    await lockQueuedJobs(server, '10 seconds');

    await server.runScheduledJob('unlock_stale_jobs');

    expect(await listJobs(server)).toMatchObject([
      { lockedBy: 'killed-replica' },
    ]);
  });
});

describe('delete_exhausted_jobs', () => {
  it('keeps only the replacement of a job that was queued again while running', async ({
    server,
  }) => {
    const orderId = randomUUID();
    await enqueueOrderCheck(server.database, orderId);
    await lockQueuedJobs(server, '3 minutes');
    await enqueueOrderCheck(server.database, orderId);
    await server.runScheduledJob('unlock_stale_jobs');

    await server.runScheduledJob('delete_exhausted_jobs');

    expect(await listJobs(server)).toMatchObject([{ attempts: 0 }]);
  });
});
