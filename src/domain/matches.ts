import type { Match } from '@sidefoot/api-contract';

export function getFreeSpotCount(match: Pick<Match, 'capacity' | 'confirmedCount'>): number {
  return match.capacity - match.confirmedCount;
}

export function hasMatchStarted(match: Pick<Match, 'startUtc'>, now: Date): boolean {
  return new Date(match.startUtc) <= now;
}
