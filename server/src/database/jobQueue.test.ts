import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { context, setUpTestServer } from '../../../test/server';
import { enqueueJob, unlockAbandonedJobs } from './jobQueue';

setUpTestServer();

it.each([
  { lockedMinutes: 4, expectedWorkerId: 'worker-4' },
  { lockedMinutes: 6, expectedWorkerId: null },
])(
  'sets locked_by to $expectedWorkerId for a job that was locked $lockedMinutes minutes ago',
  async ({ lockedMinutes, expectedWorkerId }) => {
    const workerId = `worker-${lockedMinutes}`;
    await enqueueJob(context, 'deleteExpiredCredentials', {}, { jobKey: workerId });
    await sql`update graphile_worker._private_jobs set locked_by = key, locked_at = ${context.clock.now()} where key = ${workerId}`.execute(
      context.database,
    );
    context.clock.advanceTime({ minutes: lockedMinutes });

    await unlockAbandonedJobs(context);

    const { rows } =
      await sql`select locked_by from graphile_worker.jobs where key = ${workerId}`.execute(
        context.database,
      );
    expect(rows).toEqual([{ lockedBy: expectedWorkerId }]);
  },
);
