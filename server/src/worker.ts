import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import type { ServiceContext } from './context';
import type { JobHandlers, JobName } from './database/jobQueue';
import { deleteExpiredIdempotencyKeys } from './http/idempotency';
import { deleteExpiredCredentials } from './modules/auth/jobs';
import { pushUnreadMessages } from './modules/conversations/jobs';
import { publishMatchCompletion, sendMatchReminder } from './modules/matches/jobs';
import { deleteUnattachedUploads, removeAttachmentFiles } from './modules/media/jobs';
import {
  deleteExpiredPushes,
  deliverNotification,
  emailNotification,
  retryPush,
} from './modules/notifications/jobs';

const WORKER_CONCURRENCY = 4;

export const JOB_HANDLERS: JobHandlers = {
  deleteExpiredCredentials,
  deleteExpiredIdempotencyKeys,
  deleteExpiredPushes,
  deleteUnattachedUploads,
  deliverNotification,
  emailNotification,
  publishMatchCompletion,
  pushUnreadMessages,
  removeAttachmentFiles,
  retryPush,
  sendMatchReminder,
};

const HOURLY_JOBS: JobName[] = [
  'deleteExpiredCredentials',
  'deleteExpiredIdempotencyKeys',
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

export function startWorker(context: ServiceContext): Promise<Runner> {
  return run({
    connectionString: context.config.DATABASE_URL,
    concurrency: WORKER_CONCURRENCY,
    maxPoolSize: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(HOURLY_JOBS.map(task => ({ task, match: '0 * * * *' }))),
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
