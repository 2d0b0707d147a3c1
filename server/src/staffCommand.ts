import { requestCodeBodySchema } from '@sidefoot/api-contract';
import { z } from 'zod';

import { parseDatabaseUrl } from './config';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { setUserRole } from './modules/users/accountStatus';
import { findUserByEmail } from './modules/users/service';
import { runEntryPoint, StartupError } from './startup';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), requestCodeBodySchema.shape.email]);

await runEntryPoint(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError('Usage: npm run staff -- <grant|revoke> <email>');
  }
  const [command, email] = parsedArguments.data;
  const role = command === 'grant' ? 'staff' : 'player';

  const database = await connectDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
  try {
    const user = await findUserByEmail({ database }, email);
    if (!user) {
      throw new StartupError(
        `No account has the email address ${email}. Sign up in the app first.`,
      );
    }
    await setUserRole({ database }, user.id, role);
    console.log(`${email} now has the role ${role}.`);
  } finally {
    await database.destroy();
  }
});
