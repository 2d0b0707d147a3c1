import type { Match, Page } from '@sidefoot/api-contract';

import { createPage, type PageRequest, type TimeCursor } from '../../http/paging';
import { toVenue } from '../venues/service';
import { getMatchStatus } from './matchStatus';
import type { MatchViewRow } from './matchViewRepository';

export function toMatch(row: MatchViewRow, now: Date): Match {
  return {
    id: row.id,
    organizerId: row.organizerId,
    venueId: row.venueId,
    venue: toVenue({
      id: row.venueId,
      name: row.venueName,
      address: row.address,
      lat: row.lat,
      lon: row.lon,
      hasPin: row.hasPin,
      cityId: row.cityId,
      cityName: row.cityName,
      timeZone: row.timeZone,
    }),
    chatId: row.id,
    templateId: row.templateId,
    title: row.title,
    startUtc: row.startUtc.toISOString(),
    startLocal: row.startLocal,
    utcOffsetMinutes: row.utcOffsetMinutes,
    durationMin: row.durationMin,
    capacity: row.capacity,
    confirmedCount: row.confirmedCount,
    skillLevel: row.skillLevel,
    autoConfirm: row.autoConfirm,
    notes: row.notes,
    feeNote: row.feeNote,
    status: getMatchStatus(row, now),
    createdAt: row.createdAt.toISOString(),
    viewerState: row.viewerState,
    viewerWaitlistPosition: row.viewerWaitlistPosition,
    pendingRequestCount: row.cancelledAt || row.startUtc <= now ? 0 : row.pendingRequestCount,
  };
}

export function toMatchPage(
  rows: MatchViewRow[],
  pageRequest: PageRequest<TimeCursor>,
  now: Date,
): Page<Match> {
  return createPage(rows, pageRequest, {
    toItem: row => toMatch(row, now),
    toCursor: row => ({ time: row.startUtc, id: row.id }),
  });
}
