import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { addDays, format } from 'date-fns';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databaseAdmin';
import { getDevEnvironment } from '../../dev/server/environment';
import { startProductionServer, type ProductionServer } from '../../dev/server/productionServer';
import { startSmtpServer } from '../../dev/server/smtpServer';

const databaseUrl = await createTemporaryDatabase('test');
const smtpServer = await startSmtpServer();

function runMigrateCommand() {
  return promisify(execFile)('npm', ['run', '--silent', 'db:migrate'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function startServer() {
  const server = await startProductionServer({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
  });
  onTestFinished(() => server.stopProcess());
  return server;
}

async function signUp({ sendRequest }: ProductionServer, email: string, cityId: string) {
  await sendRequest('POST /auth/request-code', { body: { email } });
  const [, code] = /^Subject: (\d{6})/m.exec(smtpServer.messages.at(-1));
  const { accessToken } = (
    await sendRequest('POST /auth/verify', { body: { email, code, birthDate: '1990-06-15' } })
  ).body;
  await sendRequest('PUT /me/profile', {
    accessToken,
    body: { displayName: 'Test Player', position: 'ANY', skillLevel: 3, cityId },
  });
  return { accessToken };
}

beforeAll(async () => {
  await runMigrateCommand();
});

afterAll(async () => {
  await smtpServer.closeServer();
  await dropDatabase(databaseUrl);
});

it('lets a user sign up by SMTP, search a city, find a match and join it', async () => {
  const server = await startServer();
  const { sendRequest } = server;
  const [city] = (await sendRequest('GET /cities?q=lisboa')).body.items;
  const organizer = await signUp(server, 'organizer@example.com', city.id);
  const player = await signUp(server, 'player@example.com', city.id);
  const { body: venue } = await sendRequest('POST /venues', {
    ...organizer,
    body: { name: 'Campo', address: 'Rua 1', cityId: city.id },
  });
  const startLocal = `${format(addDays(new Date(), 2), 'yyyy-MM-dd')}T19:00`;
  await sendRequest('POST /matches', {
    ...organizer,
    body: {
      venueId: venue.id,
      title: 'Futebol',
      startLocal,
      durationMin: 60,
      capacity: 10,
      skillLevel: 3,
      autoConfirm: true,
    },
  });

  const [match] = (await sendRequest(`GET /matches?cityId=${city.id}`, player)).body.items;
  const response = await sendRequest(`POST /matches/${match.id}/join`, player);

  expect(response.body).toMatchObject({ matchId: match.id, state: 'confirmed' });
});

it('changes nothing when db:migrate is repeated', async () => {
  expect((await runMigrateCommand()).stdout).toBe('The database is up to date.\n');
});

it('bundles only the server and the contract', async () => {
  const { sources } = JSON.parse(await readFile('server/dist/index.js.map', 'utf8'));

  expect(
    sources.filter(source => !/^\.\.\/(src|\.\.\/packages\/api-contract)\//.test(source)),
  ).toEqual([]);
});

it('has no /dev route', async () => {
  const { sendRequest } = await startServer();

  const { body: document } = await sendRequest('GET /openapi.json');

  expect(Object.keys(document.paths).filter(path => path.startsWith('/dev/'))).toEqual([]);
});

it('exits with code 0 on SIGTERM', async () => {
  const server = await startServer();

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

function runStaffCommand(...commandArguments: string[]) {
  return promisify(execFile)('npm', ['run', '--silent', 'staff', '--', ...commandArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

it('grants and revokes the staff role with the staff command', async () => {
  const server = await startServer();
  const [city] = (await server.sendRequest('GET /cities?q=lisboa')).body.items;
  const moderator = await signUp(server, 'moderator@example.com', city.id);

  await runStaffCommand('grant', 'Moderator@Example.com');
  expect((await server.sendRequest('GET /staff/reported-items', moderator)).status).toBe(200);

  await runStaffCommand('revoke', 'moderator@example.com');
  expect((await server.sendRequest('GET /staff/reported-items', moderator)).status).toBe(403);
});

it('exits the staff command with 1 for an unknown email address', async () => {
  await expect(runStaffCommand('grant', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nobody@example.com'),
  });
});

it('deletes an account with the account:delete command', async () => {
  const server = await startServer();
  const [city] = (await server.sendRequest('GET /cities?q=lisboa')).body.items;
  const user = await signUp(server, 'leaving@example.com', city.id);

  await promisify(execFile)(
    'npm',
    ['run', '--silent', 'account:delete', '--', 'leaving@example.com', '--keep-text'],
    {
      env: { ...getDevEnvironment(), DATABASE_URL: databaseUrl, SMTP_URL: smtpServer.url },
    },
  );

  expect((await server.sendRequest('GET /me', user)).status).toBe(401);
});
