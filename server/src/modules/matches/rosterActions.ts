// The organizer's actions on one player. Each returns the match, and a repeat changes nothing.
import type { MatchDetail } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { isBlockedBetween } from '../blocks/blockRule';
import { notifyUsers } from '../notifications/service';
import { lockUser, type UserRow } from '../users/service';
import { getMatchDetail } from './getMatchDetail';
import { lockOwnUpcomingMatch } from './lockUpcomingMatch';
import { createRosterNotification } from './matchNotifications';
import { getMatchStatus } from './matchStatus';
import {
  findCurrentParticipation,
  findParticipation,
  type ParticipationRow,
} from './participationRepository';
import { updateMatch, type MatchRow } from './repository';
import { admitParticipation, endParticipation } from './roster';

export interface RosterActionRequest {
  organizerId: string;
  matchId: string;
  /** A roster entry's userId, which for an anonymous entry is its participation's id. */
  userId: string;
}

interface RosterTarget {
  match: MatchRow;
  player: UserRow;
  participation: ParticipationRow;
}

function runRosterAction(
  context: ServiceContext,
  { organizerId, matchId, userId }: RosterActionRequest,
  applyAction: (transaction: TransactionContext, target: RosterTarget) => Promise<void>,
): Promise<MatchDetail> {
  return runTransaction(context, async transaction => {
    const anonymousEntry = await findParticipation(transaction, userId);
    const playerId = anonymousEntry?.matchId === matchId ? anonymousEntry.userId : userId;

    const player = await lockUser(transaction, playerId);
    const match = await lockOwnUpcomingMatch(transaction, organizerId, matchId);
    const participation = await findCurrentParticipation(transaction, matchId, playerId);
    if (!player || !participation) {
      throw new ApiError(
        'not_found',
        { matchId, userId },
        { userMessage: 'This player is no longer on the roster.' },
      );
    }
    await applyAction(transaction, { match, player, participation });
    return getMatchDetail(transaction, organizerId, matchId);
  });
}

/** One error for an inactive account and for a block, which conceals the block. */
async function assertPlayerAvailable(
  transaction: TransactionContext,
  { match, player }: RosterTarget,
): Promise<void> {
  if (
    player.status !== 'active' ||
    (await isBlockedBetween(transaction, match.organizerId, player.id))
  ) {
    throw new ApiError('player_unavailable', { matchId: match.id });
  }
}

export function confirmPlayer(
  context: ServiceContext,
  request: RosterActionRequest,
): Promise<MatchDetail> {
  return runRosterAction(context, request, async (transaction, { match, participation }) => {
    const { state } = participation;
    if (state === 'removed') {
      throw new ApiError('participation_state_conflict', { state, expectedState: 'requested' });
    }
    if (state === 'requested') {
      await admitParticipation(transaction, match, participation);
    }
  });
}

/** Also declines a request. */
export function removePlayer(
  context: ServiceContext,
  request: RosterActionRequest,
): Promise<MatchDetail> {
  return runRosterAction(context, request, async (transaction, { match, participation }) => {
    const { userId, state } = participation;
    if (userId === match.organizerId) {
      throw new ApiError('organizer_cannot_leave', { matchId: match.id });
    }
    if (state !== 'removed') {
      await endParticipation(transaction, match, participation, 'removed');
      const notification = createRosterNotification(
        match,
        state === 'requested' ? 'declined' : 'removed',
      );
      await notifyUsers(transaction, [userId], notification);
    }
  });
}

export function reinstatePlayer(
  context: ServiceContext,
  request: RosterActionRequest,
): Promise<MatchDetail> {
  return runRosterAction(context, request, async (transaction, target) => {
    if (target.participation.state === 'removed') {
      await assertPlayerAvailable(transaction, target);
      await admitParticipation(transaction, target.match, target.participation);
    }
  });
}

/** The previous organizer stays on the roster as a confirmed player. */
export function handOverMatch(
  context: ServiceContext,
  request: RosterActionRequest,
): Promise<MatchDetail> {
  return runRosterAction(context, request, async (transaction, target) => {
    const { matchId, userId, state } = target.participation;
    if (state !== 'confirmed') {
      throw new ApiError(
        'participation_state_conflict',
        { state, expectedState: 'confirmed' },
        { userMessage: 'You can hand the match over only to a confirmed player.' },
      );
    }
    if (userId !== target.match.organizerId) {
      await assertPlayerAvailable(transaction, target);
      const match = await updateMatch(transaction, matchId, { organizerId: userId });
      await notifyUsers(transaction, [userId], createRosterNotification(match, 'handedOver'));
      const status = getMatchStatus(match, transaction.clock.now());
      transaction.publishEvent({ type: 'match.status', matchId, status });
    }
  });
}
