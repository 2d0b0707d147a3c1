import { expect, it } from 'vitest';

import {
  CITY_IDS,
  context,
  createMatchBody,
  createPaidTestUser,
  createTemplateBody,
  createTestTemplate,
  createTestVenue,
  sendRequest,
  sendStoreEvent,
  setUpTestServer,
  subscribeTestUser,
} from '../../../../test/server';
import { getMembership } from '../membership/service';
import { listTemplates } from './service';

setUpTestServer();

async function postMatch(user, fields, headers = {}) {
  return sendRequest('POST /matches', { user, headers, body: await createMatchBody(fields) });
}

async function listMatches(user) {
  return (await sendRequest('GET /me/matches', { user })).body.items;
}

it.each([
  ['a spring change', CITY_IDS.newYork, '2027-03-06', [-300, -300, -240, -240]],
  ['an autumn change', CITY_IDS.munich, '2027-10-23', [120, 120, 60, 60]],
  ['a southern-hemisphere change', CITY_IDS.sydney, '2027-03-27', [660, 660, 600, 600]],
])(
  'acceptance check 11: 4 weekly matches from a template keep the local time across %s',
  async (_name, cityId, date, expectedOffsets) => {
    const user = await createPaidTestUser();
    const { id: venueId } = await createTestVenue({ cityId });
    const template = await createTestTemplate(user.id, { venueId, weekday: 6, localTime: '10:00' });

    await postMatch(user, {
      venueId,
      templateId: template.id,
      startLocal: `${date}T10:00`,
      repeatWeeks: 4,
    });

    expect(await listMatches(user)).toMatchObject(
      expectedOffsets.map(utcOffsetMinutes => ({
        utcOffsetMinutes,
        startLocal: expect.stringMatching(/T10:00$/),
        templateId: template.id,
      })),
    );
  },
);

it('moves only the occurrence whose local time is skipped', async () => {
  const user = await createPaidTestUser();

  await postMatch(user, { startLocal: '2027-03-07T02:30', repeatWeeks: 3 });

  expect((await listMatches(user)).map(match => match.startLocal)).toEqual([
    '2027-03-07T02:30',
    '2027-03-14T03:30',
    '2027-03-21T02:30',
  ]);
});

it('counts each match of a series as a creation', async () => {
  const user = await createPaidTestUser();

  await postMatch(user, { repeatWeeks: 12 });

  expect(await getMembership(context, user.id)).toMatchObject({ createsUsed: 12 });
});

it('creates one series for a repeated Idempotency-Key', async () => {
  const user = await createPaidTestUser();

  await postMatch(user, { repeatWeeks: 3 }, { 'idempotency-key': 'key-1' });
  await postMatch(user, { repeatWeeks: 3 }, { 'idempotency-key': 'key-1' });

  expect(await listMatches(user)).toHaveLength(3);
});

it.each([
  { repeatWeeks: 0 },
  { repeatWeeks: 13 },
  { repeatWeeks: 4, startLocal: '2027-12-25T10:00' },
])('rejects the whole series %j', async fields => {
  const user = await createPaidTestUser();

  const response = await postMatch(user, fields);

  expect(Object.keys(response.body.error.fieldErrors)).toEqual(['repeatWeeks']);
  expect(await listMatches(user)).toEqual([]);
});

it('returns 404 for the templateId of another user', async () => {
  const template = await createTestTemplate((await createPaidTestUser()).id);

  const response = await postMatch(await createPaidTestUser(), { templateId: template.id });

  expect(response.status).toBe(404);
});

it('disables a template from expiry until renewal', async () => {
  const user = await createPaidTestUser();
  const { id: templateId } = await createTestTemplate(user.id);

  await sendStoreEvent(user.id, 'expiry');
  const expiredResponse = await postMatch(user, { templateId });
  await subscribeTestUser(user.id);
  const renewedResponse = await postMatch(user, { templateId });

  expect([expiredResponse.status, renewedResponse.status]).toEqual([402, 200]);
});

it('replaces the template with the same title, venue, weekday and time', async () => {
  const user = await createPaidTestUser();
  const { id, venueId } = await createTestTemplate(user.id, { capacity: 10 });

  await createTestTemplate(user.id, { venueId, capacity: 12 });

  expect(await listTemplates(context, user.id)).toMatchObject({ items: [{ id, capacity: 12 }] });
});

it.each([
  [4, '04:01', '2027-01-07'],
  [4, '04:00', '2027-01-14'],
  [7, '10:00', '2027-01-10'],
  [1, '10:00', '2027-01-11'],
])(
  'on Thursday at 04:00, weekday %i at %s has nextDate %s',
  async (weekday, localTime, nextDate) => {
    const user = await createPaidTestUser();

    expect(await createTestTemplate(user.id, { weekday, localTime })).toMatchObject({ nextDate });
  },
);

it.each([
  ['weekday', 0],
  ['localTime', '24:00'],
  ['title', ' '],
])('returns a field error for %s %j', async (field, value) => {
  const body = await createTemplateBody({ [field]: value });

  const response = await sendRequest('POST /templates', { user: await createPaidTestUser(), body });

  expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
});
