import { hasMatchStarted } from '@domain/matches';
import type { Match, RosterEntry } from '@sidefoot/api-contract';

export type JoinState = 'join' | 'request' | 'joinWaitlist';
export type LeaveState = 'confirmed' | 'waitlisted' | 'requested';
type ReadOnlyState = 'removed' | 'started' | 'completed' | 'cancelled';
export type ActionState = JoinState | LeaveState | ReadOnlyState | 'organizer';

/** Selects what the action bar offers to the viewer. */
export function getActionState(match: Match, viewerId: string, now: Date): ActionState {
  if (match.status === 'cancelled' || match.status === 'completed') {
    return match.status;
  }
  if (hasMatchStarted(match, now)) {
    return 'started';
  }
  if (match.organizerId === viewerId) {
    return 'organizer';
  }
  if (match.viewerState && match.viewerState !== 'left') {
    return match.viewerState;
  }
  if (!match.autoConfirm) {
    return 'request';
  }
  return match.status === 'full' ? 'joinWaitlist' : 'join';
}

export function canTakeOver(match: Match, player: RosterEntry): boolean {
  return (
    player.state === 'confirmed' &&
    player.visibility === 'visible' &&
    player.userId !== match.organizerId
  );
}
