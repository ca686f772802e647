import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { startWorker } from '../../src/jobs/worker.js';
import { it } from '../support/fixtures.js';
import { createUnconfirmedRider } from '../support/riders.js';

async function lockQueuedJobs(server, lockAge) {
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'killed-replica', locked_at = now() - ${lockAge}::interval
  `.execute(server.database);
}

async function listLockOwners(server) {
  const { rows } =
    await sql`select locked_by from graphile_worker.jobs`.execute(
      server.database
    );
  return rows.map(row => row.lockedBy);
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
});

describe('unlock_stale_jobs', () => {
  it('releases the jobs of a killed replica', async ({ server }) => {
    await createUnconfirmedRider(server);
    await lockQueuedJobs(server, '3 minutes');

    await server.runScheduledJob('unlock_stale_jobs');

    expect(await listLockOwners(server)).toEqual([null]);
  });

  it('leaves a running job locked', async ({ server }) => {
    await createUnconfirmedRider(server);
    await lockQueuedJobs(server, '10 seconds');

    await server.runScheduledJob('unlock_stale_jobs');

    expect(await listLockOwners(server)).toEqual(['killed-replica']);
  });
});
