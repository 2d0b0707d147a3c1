import { beforeEach, expect, it } from 'vitest';

import {
  context,
  createTestReport,
  createTestUser,
  listMailsTo,
  resolveTestReports,
  runDueJobs,
  setUpTestServer,
} from '../../../../test/server';

setUpTestServer();

beforeEach(async () => {
  context.mailer.sentMails.length = 0;
  await context.database.updateTable('reportedItems').set({ state: 'dismissed' }).execute();
});

async function reportNewUser() {
  const { id: targetId } = await createTestUser({ displayName: 'Reported Name' });
  const reporter = await createTestUser({ displayName: 'Reporter Name' });
  await createTestReport(reporter.id, { targetType: 'user', targetId, note: 'Private note' });
  return targetId;
}

async function deliverStaffMails() {
  context.clock.advanceTime({ minutes: 15 });
  await runDueJobs();
  return listMailsTo(context.config.SUPPORT_EMAIL);
}

it('sends one mail to SUPPORT_EMAIL for two reports within 15 minutes', async () => {
  await reportNewUser();
  await reportNewUser();

  expect(await deliverStaffMails()).toMatchObject([{ subject: 'Sidefoot reports: 2 to review' }]);
});

it('puts no name or note into the mail', async () => {
  await reportNewUser();

  const [{ subject, text }] = await deliverStaffMails();

  expect(subject + text).not.toMatch(/Reported Name|Reporter Name|Private note/);
});

it('sends no mail when the report is already resolved', async () => {
  await resolveTestReports(await reportNewUser(), 'dismiss');

  expect(await deliverStaffMails()).toEqual([]);
});
