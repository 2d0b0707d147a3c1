import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import type { ServiceContext } from './context';
import { unlockAbandonedJobs, type JobHandlers, type JobName } from './database/jobQueue';
import { deleteExpiredIdempotencyKeys } from './http/idempotency';
import { revokeAppleToken } from './modules/auth/appleAuthorization';
import { deleteExpiredCredentials } from './modules/auth/jobs';
import { pushDueMessages } from './modules/conversations/pushMessages';
import { publishMatchCompletion, sendMatchReminder } from './modules/matches/jobs';
import { deleteUnattachedUploads, removeAttachmentFiles } from './modules/media/jobs';
import {
  deleteExpiredNotifications,
  deleteExpiredPushes,
  deliverNotification,
  emailNotification,
  retryPush,
} from './modules/notifications/jobs';
import { emailOpenItemCount } from './modules/reports/jobs';
import { sendMatchAlerts } from './modules/savedSearches/jobs';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const PUSH_POLL_INTERVAL_MS = 500;

export const JOB_HANDLERS: JobHandlers = {
  deleteExpiredCredentials,
  deleteExpiredIdempotencyKeys,
  deleteExpiredNotifications,
  deleteExpiredPushes,
  deleteUnattachedUploads,
  deliverNotification,
  emailNotification,
  emailOpenItemCount,
  publishMatchCompletion,
  removeAttachmentFiles,
  retryPush,
  sendMatchAlerts,
  revokeAppleToken,
  sendMatchReminder,
  unlockAbandonedJobs,
};

const HOURLY_JOBS: JobName[] = [
  'deleteExpiredCredentials',
  'deleteExpiredIdempotencyKeys',
  'deleteExpiredNotifications',
  'deleteExpiredPushes',
  'deleteUnattachedUploads',
];

function createTaskList(context: ServiceContext): TaskList {
  return Object.fromEntries(
    Object.entries(JOB_HANDLERS).map(([name, handleJob]) => [
      name,
      // enqueueJob checks each payload against JobPayloads at compile time.
      (payload: unknown) => handleJob(context, payload as never),
    ]),
  );
}

function startRunner(context: ServiceContext): Promise<Runner> {
  return run({
    connectionString: context.config.DATABASE_URL,
    concurrency: WORKER_CONCURRENCY,
    maxPoolSize: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems([
      ...HOURLY_JOBS.map(task => ({ task, match: '0 * * * *' })),
      { task: 'unlockAbandonedJobs' satisfies JobName, match: '* * * * *' },
    ]),
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

/** A runner stops itself after some database failures, and is then replaced. */
async function runJobsUntilAborted(context: ServiceContext, signal: AbortSignal): Promise<void> {
  const stopRequest = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      await Promise.race([runner.promise, stopRequest]);
      // This rejects when the runner has stopped by itself.
      await runner.stop();
    } catch (err) {
      context.logger.error({ err }, 'The job runner stopped');
      await sleep(RESTART_DELAY_MS);
    }
  }
}

async function pushMessagesUntilAborted(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      const hasMoreMessages = await pushDueMessages(context);
      if (!hasMoreMessages) {
        await sleep(PUSH_POLL_INTERVAL_MS);
      }
    } catch (err) {
      context.logger.error({ err }, 'Pushing messages failed');
      await sleep(RESTART_DELAY_MS);
    }
  }
}

/** Runs jobs and pushes messages until `stop` is called. */
export function startWorker(context: ServiceContext): { stop: () => Promise<void> } {
  const controller = new AbortController();
  const completion = Promise.all([
    runJobsUntilAborted(context, controller.signal),
    pushMessagesUntilAborted(context, controller.signal),
  ]);
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
