import type { CreateMatchBody, MatchDetail } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { createResourceOnce, type IdempotencyKey } from '../../http/idempotency';
import { consumeAllowance } from '../membership/allowances';
import { lockPlayer } from '../users/service';
import { getVenue, incrementVenueMatchCount } from '../venues/service';
import { getMatchDetail } from './getMatchDetail';
import { scheduleMatchJobs } from './jobs';
import { resolveMatchSchedule } from './matchSchedule';
import { insertMatch } from './repository';
import { addParticipation } from './roster';

async function addMatch(
  transaction: TransactionContext,
  organizerId: string,
  body: CreateMatchBody,
): Promise<string> {
  const now = transaction.clock.now();
  const organizer = await lockPlayer(transaction, organizerId);
  const venue = await getVenue(transaction, body.venueId);
  const schedule = resolveMatchSchedule(venue, body.startLocal, now);

  await consumeAllowance(transaction, organizer, 'create');
  const match = await insertMatch(transaction, {
    ...body,
    ...schedule,
    feeNote: body.feeNote || null,
    organizerId,
    createdAt: now,
  });
  await addParticipation(transaction, match, organizer, 'confirmed');
  await incrementVenueMatchCount(transaction, venue.id);
  await scheduleMatchJobs(transaction, match);
  return match.id;
}

export async function createMatch(
  context: ServiceContext,
  organizerId: string,
  body: CreateMatchBody,
  idempotencyKey?: IdempotencyKey,
): Promise<MatchDetail> {
  const matchId = await runTransaction(context, transaction =>
    createResourceOnce(transaction, idempotencyKey, () => addMatch(transaction, organizerId, body)),
  );
  return getMatchDetail(context, organizerId, matchId);
}
