import type { Match } from '@sidefoot/api-contract';

import { getActionState } from './actionState';

const NOW = new Date('2027-01-07T12:00:00Z');
const OPEN_MATCH = {
  status: 'open',
  startUtc: '2027-01-08T12:00:00Z',
  organizerId: 'other',
  autoConfirm: true,
  viewerState: null,
};

it.each([
  ['join', {}],
  ['request', { autoConfirm: false, status: 'full' }],
  ['joinWaitlist', { status: 'full' }],
  ['requested', { viewerState: 'requested' }],
  ['waitlisted', { viewerState: 'waitlisted' }],
  ['confirmed', { viewerState: 'confirmed' }],
  ['removed', { viewerState: 'removed' }],
  ['organizer', { organizerId: 'viewer', viewerState: 'confirmed' }],
  ['started', { organizerId: 'viewer', startUtc: NOW.toISOString() }],
  ['completed', { status: 'completed', startUtc: '2027-01-06T12:00:00Z' }],
  ['cancelled', { status: 'cancelled', viewerState: 'confirmed' }],
])('returns %s for %j', (expectedState, fields) => {
  expect(getActionState({ ...OPEN_MATCH, ...fields } as Match, 'viewer', NOW)).toBe(expectedState);
});
