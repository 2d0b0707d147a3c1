import { REMINDER_LEAD_HOURS } from '@sidefoot/api-contract';
import { subHours } from 'date-fns/subHours';

import type { ServiceContext } from '../../context';
import { enqueueJob, type JobPayloads } from '../../database/jobQueue';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/service';
import { getVenue } from '../venues/service';
import { createReminderNotification } from './matchNotifications';
import { getMatchEnd, getMatchStatus } from './matchStatus';
import { findActiveParticipations } from './participationRepository';
import { lockMatch, type MatchRow } from './repository';

/** Replaces the match's pending jobs. A match that starts within the lead time gets no reminder. */
export async function scheduleMatchJobs(
  transaction: TransactionContext,
  match: MatchRow,
): Promise<void> {
  const matchId = match.id;
  const reminderTime = subHours(match.startUtc, REMINDER_LEAD_HOURS);
  if (reminderTime > transaction.clock.now()) {
    await enqueueJob(
      transaction,
      'sendMatchReminder',
      { matchId, startUtc: match.startUtc.toISOString() },
      { runAt: reminderTime, jobKey: `sendMatchReminder:${matchId}` },
    );
  }
  await enqueueJob(
    transaction,
    'publishMatchCompletion',
    { matchId },
    { runAt: getMatchEnd(match), jobKey: `publishMatchCompletion:${matchId}` },
  );
}

export function sendMatchReminder(
  context: ServiceContext,
  { matchId, startUtc }: JobPayloads['sendMatchReminder'],
): Promise<void> {
  return runTransaction(context, async transaction => {
    const match = await lockMatch(transaction, matchId);
    if (
      match?.startUtc.toISOString() !== startUtc ||
      match.cancelledAt ||
      match.startUtc <= transaction.clock.now()
    ) {
      return;
    }
    const participations = await findActiveParticipations(transaction, matchId);
    await notifyUsers(
      transaction,
      participations.filter(({ state }) => state === 'confirmed').map(({ userId }) => userId),
      createReminderNotification({ match, venue: await getVenue(transaction, match.venueId) }),
    );
  });
}

/** Only updates open screens: getMatchStatus derives the status without this job. */
export function publishMatchCompletion(
  context: ServiceContext,
  { matchId }: JobPayloads['publishMatchCompletion'],
): Promise<void> {
  return runTransaction(context, async transaction => {
    const match = await lockMatch(transaction, matchId);
    if (match && getMatchStatus(match, transaction.clock.now()) === 'completed') {
      transaction.publishEvent({ type: 'match.status', matchId, status: 'completed' });
    }
  });
}
