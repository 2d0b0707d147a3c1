import getPort from 'get-port';
import { expect, it } from 'vitest';

import { getDevEnvironment } from '../../../dev/server/environment';
import { createLogger } from '../logger';
import { connectDatabase } from './connection';

const logger = createLogger('silent');

it('says to start PostgreSQL when nothing listens at DATABASE_URL', async () => {
  const databaseUrl = `postgres://postgres@localhost:${await getPort()}/sidefoot`;

  await expect(connectDatabase(databaseUrl, logger)).rejects.toThrow(
    'Start PostgreSQL, or set DATABASE_URL',
  );
});

it('says to correct DATABASE_URL when the credentials are rejected', async () => {
  const databaseUrl = Object.assign(new URL(getDevEnvironment().DATABASE_URL), {
    username: 'unknown_user',
    password: 'wrong',
  });

  await expect(connectDatabase(databaseUrl.href, logger)).rejects.toThrow(
    'Correct the user, password and database name in DATABASE_URL',
  );
});
