import type { NotificationCategory, PushMessage } from '@sidefoot/api-contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';

import type { ServiceContext } from '../context';

/** No job runs this long. */
const ABANDONED_JOB_TIMEOUT_MINUTES = 5;

/** Every job's name and payload. A job can run more than once, so its handler is idempotent. */
export interface JobPayloads {
  deleteExpiredCredentials: object;
  deleteExpiredIdempotencyKeys: object;
  deleteExpiredNotifications: object;
  deleteExpiredPushes: object;
  deleteUnattachedUploads: object;
  deliverNotification: { notificationId: string };
  emailNotification: { notificationId: string };
  emailOpenItemCount: object;
  publishMatchCompletion: { matchId: string };
  removeAttachmentFiles: { attachmentIds: string[] };
  retryPush: {
    userId: string;
    sessionId: string;
    category: NotificationCategory;
    actorId: string | null;
    message: PushMessage;
    attemptNumber: number;
  };
  /** The ids of one new match or series, earliest first. */
  sendMatchAlerts: { matchIds: string[] };
  revokeAppleToken: { encryptedRefreshToken: string };
  sendMatchReminder: { matchId: string; startUtc: string };
  unlockAbandonedJobs: object;
}

export type JobName = keyof JobPayloads;

export type JobHandlers = {
  [Name in JobName]: (context: ServiceContext, payload: JobPayloads[Name]) => Promise<void>;
};

interface JobOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends JobName>(
  { database, clock }: ServiceContext,
  name: Name,
  payload: JobPayloads[Name],
  { runAt = clock.now(), jobKey }: JobOptions = {},
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt}, job_key => ${jobKey ?? null}
    )`.execute(database);
}

/** Enqueues one immediate job for each payload, in one statement. */
export async function enqueueJobs<Name extends JobName>(
  { database, clock }: ServiceContext,
  name: Name,
  payloads: JobPayloads[Name][],
): Promise<void> {
  await sql`
    select 1 from json_array_elements(${JSON.stringify(payloads)}::json) as payload,
      graphile_worker.add_job(${name}, payload, run_at => ${clock.now()})`.execute(database);
}

/** Removes the pending jobs whose jobKey matches a LIKE pattern. */
export async function removeJobsByKeyPattern(
  { database }: ServiceContext,
  keyPattern: string,
): Promise<void> {
  await sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where key like ${keyPattern}`.execute(database);
}

/** graphile-worker would keep the jobs of a killed process locked for 4 hours. */
export async function unlockAbandonedJobs({ database, clock }: ServiceContext): Promise<void> {
  const lockedBefore = subMinutes(clock.now(), ABANDONED_JOB_TIMEOUT_MINUTES);
  await sql`
    select graphile_worker.force_unlock_workers(
      array(select distinct locked_by from graphile_worker.jobs where locked_at < ${lockedBefore})
    )`.execute(database);
}
