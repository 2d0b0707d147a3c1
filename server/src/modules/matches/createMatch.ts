import type { CreateMatchBody, MatchDetail } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { consumeAllowance } from '../membership/allowances';
import { assertPaidPlan } from '../membership/paidPlan';
import { lockPlayer } from '../users/service';
import { getVenue, incrementVenueMatchCount } from '../venues/service';
import { getMatchDetail } from './getMatchDetail';
import { scheduleMatchJobs } from './jobs';
import { resolveWeeklySchedules } from './matchSchedule';
import { insertMatch, isTemplateOwner } from './repository';
import { addParticipation } from './roster';

async function assertPlusOptionsAllowed(
  transaction: TransactionContext,
  organizerId: string,
  { repeatWeeks = 1, templateId }: CreateMatchBody,
): Promise<void> {
  if (repeatWeeks > 1 || templateId) {
    await assertPaidPlan(transaction, organizerId);
  }
  if (templateId && !(await isTemplateOwner(transaction, organizerId, templateId))) {
    throw new ApiError(
      'not_found',
      { templateId },
      { userMessage: 'This template was deleted. Try again to create the match without it.' },
    );
  }
}

/** Adds one match for each week, and returns the id of the first. */
async function addMatches(
  transaction: TransactionContext,
  organizerId: string,
  body: CreateMatchBody,
): Promise<string> {
  const { repeatWeeks = 1, ...fields } = body;
  const now = transaction.clock.now();
  const organizer = await lockPlayer(transaction, organizerId);
  await assertPlusOptionsAllowed(transaction, organizerId, body);
  const venue = await getVenue(transaction, body.venueId);

  const matchIds: string[] = [];
  for (const schedule of resolveWeeklySchedules(venue, body.startLocal, repeatWeeks, now)) {
    await consumeAllowance(transaction, organizer, 'create');
    const match = await insertMatch(transaction, {
      ...fields,
      ...schedule,
      feeNote: body.feeNote || null,
      organizerId,
      createdAt: now,
    });
    await addParticipation(transaction, match, organizer, 'confirmed');
    await incrementVenueMatchCount(transaction, venue.id);
    await scheduleMatchJobs(transaction, match);
    matchIds.push(match.id);
  }
  await enqueueJob(transaction, 'sendMatchAlerts', { matchIds });
  // repeatWeeks is at least 1.
  return matchIds[0] as string;
}

/** A series is created whole or not at all. */
export async function createMatch(
  context: ServiceContext,
  organizerId: string,
  body: CreateMatchBody,
  idempotencyKey?: IdempotencyKey,
): Promise<MatchDetail> {
  const matchId = await runTransaction(context, transaction =>
    createResourceOnce(transaction, idempotencyKey, () =>
      addMatches(transaction, organizerId, body),
    ),
  );
  return getMatchDetail(context, organizerId, matchId);
}
