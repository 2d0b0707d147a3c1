import type { AttendanceChange, AttendanceList } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import { runTransaction, type TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { assertPaidPlan } from '../membership/paidPlan';
import { toRosterEntry } from './getMatchDetail';
import { lockOwnMatch } from './lockUpcomingMatch';
import { findRoster, updateAttendance, type RosterRow } from './participationRepository';

/** Returns the confirmed players, after checking that the user may take their attendance. */
async function lockConfirmedRoster(
  transaction: TransactionContext,
  organizerId: string,
  matchId: string,
): Promise<RosterRow[]> {
  await assertPaidPlan(transaction, organizerId);
  const match = await lockOwnMatch(transaction, organizerId, matchId);
  if (match.cancelledAt) {
    throw new ApiError('match_cancelled', { matchId });
  }
  if (match.startUtc > transaction.clock.now()) {
    throw new ApiError('match_not_started', { matchId, startUtc: match.startUtc.toISOString() });
  }
  const roster = await findRoster(transaction, organizerId, matchId);
  return roster.filter(({ state }) => state === 'confirmed');
}

function toAttendanceList(roster: RosterRow[]): AttendanceList {
  return { items: roster.map(row => ({ ...toRosterEntry(row), attendance: row.attendance })) };
}

export function getAttendance(
  context: ServiceContext,
  organizerId: string,
  matchId: string,
): Promise<AttendanceList> {
  return runTransaction(context, async transaction =>
    toAttendanceList(await lockConfirmedRoster(transaction, organizerId, matchId)),
  );
}

/** Applies every change or none. */
export function markAttendance(
  context: ServiceContext,
  organizerId: string,
  matchId: string,
  changes: AttendanceChange[],
): Promise<AttendanceList> {
  return runTransaction(context, async transaction => {
    const roster = await lockConfirmedRoster(transaction, organizerId, matchId);
    for (const { userId, attendance } of changes) {
      const row = roster.find(candidate => toRosterEntry(candidate).userId === userId);
      if (!row) {
        throw new ApiError('participation_state_conflict', { userId, expectedState: 'confirmed' });
      }
      await updateAttendance(transaction, row.participationId, attendance);
      row.attendance = attendance;
    }
    return toAttendanceList(roster);
  });
}
