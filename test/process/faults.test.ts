// The built server runs as a process on the database of the in-process test server, whose fixtures
// arrange and inspect the data.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { addDays, format } from 'date-fns';
import getPort from 'get-port';
import { sql } from 'kysely';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { startProductionServer } from '../../dev/server/productionServer';
import { startSmtpServer } from '../../dev/server/smtpServer';
import {
  addTestPlayers,
  context,
  createPdf,
  createTestDirectChat,
  createTestMatch,
  createTestSession,
  createTestUser,
  createTestUsers,
  setUpTestServer,
} from '../server';
import { openSocket } from '../server/TestSocket';

const APPLICATION_NAME = 'server_under_test';

setUpTestServer();
beforeEach(() => context.clock.setTime(new Date()));

const waitUntil = (assertion: () => unknown) =>
  vi.waitFor(assertion, { timeout: 60_000, interval: 20 });

async function startServer(environment = {}) {
  const server = await startProductionServer({
    DATABASE_URL: context.config.DATABASE_URL,
    PGAPPNAME: APPLICATION_NAME,
    SMTP_URL: `smtp://127.0.0.1:${await getPort()}`,
    LOG_LEVEL: 'silent',
    ...environment,
  });
  onTestFinished(() => server.stopProcess('SIGKILL'));
  return server;
}

async function startMailServer(port?: number) {
  const smtpServer = await startSmtpServer(port);
  onTestFinished(smtpServer.closeServer);
  return smtpServer;
}

function createFutureMatch(fields = {}) {
  return createTestMatch({
    startLocal: format(addDays(new Date(), 3), "yyyy-MM-dd'T'19:00"),
    ...fields,
  });
}

/** A cancellation is emailed through two jobs. Returns the recipient's address. */
async function cancelMatchWithPlayer(server) {
  const match = await createFutureMatch();
  const [player] = await addTestPlayers(match.id, 1);
  const response = await server.sendRequest(
    `DELETE /matches/${match.id}`,
    await createTestSession(match.organizerId),
  );
  expect(response.status).toBeLessThan(300);
  return player.email;
}

it('keeps every acknowledged join, and counts each retry once, when the process is killed', async () => {
  const match = await createFutureMatch({ capacity: 10 });
  const sessions = await Promise.all(
    (await createTestUsers(40)).map(user => createTestSession(user.id)),
  );
  const route = `POST /matches/${match.id}/join`;
  const firstServer = await startServer();
  const attempts = sessions.map(session =>
    firstServer.sendRequest(route, session).catch(() => undefined),
  );
  await Promise.race(attempts);

  await firstServer.stopProcess('SIGKILL');
  const secondServer = await startServer();
  const retries = await Promise.all(
    sessions.map(session => secondServer.sendRequest(route, session)),
  );

  expect(retries).toEqual(expect.arrayContaining((await Promise.all(attempts)).filter(Boolean)));
  expect(retries.filter(({ body }) => body.state === 'confirmed')).toHaveLength(9);
  const memberships = await Promise.all(
    sessions.map(session => secondServer.sendRequest('GET /membership', session)),
  );
  expect(memberships.map(({ body }) => body.joinsUsed)).toEqual(Array(40).fill(1));
});

it('keeps every acknowledged message, and stores each retry once, when the process is killed', async () => {
  const { conversationId, sender } = await createTestDirectChat();
  const session = await createTestSession(sender.id);
  const payloads = Array.from({ length: 100 }, (_, index) => ({
    conversationId,
    clientMessageId: randomUUID(),
    body: `Message ${index}`,
  }));
  async function sendAll(server) {
    const client = await openSocket(server.url);
    await client.sendRequest('session.authenticate', session);
    payloads.forEach(payload =>
      client.socket.send(
        JSON.stringify({ type: 'message.send', payload, requestId: payload.body }),
      ),
    );
    return client;
  }
  const firstServer = await startServer();
  const { payload: acknowledged } = await (
    await sendAll(firstServer)
  ).waitForFrame(frame => frame.requestId === 'Message 5');

  await firstServer.stopProcess('SIGKILL');
  const secondServer = await startServer();
  await (await sendAll(secondServer)).waitForFrame(frame => frame.requestId === 'Message 99');

  const { body: page } = await secondServer.sendRequest(
    `GET /conversations/${conversationId}/messages?limit=100`,
    session,
  );
  expect(page.items.toReversed()).toMatchObject(payloads);
  expect(page.items).toContainEqual(acknowledged);
});

it('serves requests and runs jobs again after PostgreSQL drops every connection', async () => {
  const smtpServer = await startMailServer();
  const server = await startServer({ SMTP_URL: smtpServer.url });
  const client = await openSocket(server.url);

  await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(
    context.database,
  );

  expect(await client.closeCode).toBe(1013);
  await server.waitUntilReady();
  const recipient = await cancelMatchWithPlayer(server);
  await waitUntil(() => expect(smtpServer.messages.join()).toContain(recipient));
});

it('returns 503 for a sign-in code while SMTP is down, and sends one when it returns', async () => {
  const port = await getPort();
  const server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` });
  const requestCode = () =>
    server.sendRequest('POST /auth/request-code', { body: { email: 'player@example.com' } });
  expect((await requestCode()).status).toBe(503);

  await startMailServer(port);

  expect((await requestCode()).status).toBe(204);
});

it('sends a queued mail when SMTP returns', async () => {
  const port = await getPort();
  const recipient = await cancelMatchWithPlayer(
    await startServer({ SMTP_URL: `smtp://127.0.0.1:${port}` }),
  );
  await waitUntil(async () =>
    expect(
      (
        await sql`select 1 from graphile_worker.jobs where last_error is not null`.execute(
          context.database,
        )
      ).rows,
    ).not.toEqual([]),
  );

  const smtpServer = await startMailServer(port);

  await waitUntil(() => expect(smtpServer.messages.join()).toContain(recipient));
});

it('returns 503 for an upload while MEDIA_DIR cannot be written, and accepts one afterwards', async () => {
  // A file in place of the directory fails for every user, root included.
  const mediaDirectory = path.join(context.config.MEDIA_DIR, 'volume');
  await writeFile(mediaDirectory, '');
  const server = await startServer({ MEDIA_DIR: mediaDirectory });
  const { accessToken } = await createTestSession((await createTestUser()).id);
  const body = new FormData();
  body.append('file', new Blob([createPdf()]), 'rules.pdf');
  const uploadFile = () =>
    fetch(`${server.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}` },
      body,
    });
  expect((await uploadFile()).status).toBe(503);

  await rm(mediaDirectory);

  expect((await uploadFile()).status).toBe(200);
  expect(await context.database.selectFrom('attachments').select('id').execute()).toHaveLength(1);
});

it('finishes a running request and exits with code 0 on SIGTERM', async () => {
  const match = await createFutureMatch();
  const session = await createTestSession((await createTestUser()).id);
  const server = await startServer();
  const client = await openSocket(server.url);
  const lockHolder = await context.database.startTransaction().execute();
  await lockHolder
    .selectFrom('matches')
    .select('id')
    .where('id', '=', match.id)
    .forUpdate()
    .execute();
  const response = server.sendRequest(`POST /matches/${match.id}/join`, session);
  await waitUntil(async () =>
    expect(
      (
        await sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
          context.database,
        )
      ).rows,
    ).not.toEqual([]),
  );

  const exitCode = server.stopProcess('SIGTERM');
  await once(client.socket, 'close');
  await lockHolder.commit().execute();

  expect(await response).toMatchObject({ status: 200, body: { state: 'confirmed' } });
  expect(await exitCode).toBe(0);
});
