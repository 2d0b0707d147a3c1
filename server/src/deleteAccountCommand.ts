import { requestCodeBodySchema } from '@sidefoot/api-contract';
import { z } from 'zod';

import { deleteAccount } from './modules/account/deleteAccount';
import { findUserByEmail } from './modules/users/service';
import { createProductionContext } from './productionContext';
import { runEntryPoint, StartupError } from './startup';

const argumentsSchema = z.tuple([
  requestCodeBodySchema.shape.email,
  z.enum(['--keep-text', '--erase-text']),
]);

await runEntryPoint(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError('Usage: npm run account:delete -- <email> <--keep-text|--erase-text>');
  }
  const [email, textOption] = parsedArguments.data;

  const context = await createProductionContext();
  try {
    const user = await findUserByEmail(context, email);
    if (!user) {
      throw new StartupError(`No account has the email address ${email}.`);
    }
    await deleteAccount(context, user.id, { eraseText: textOption === '--erase-text' });
    console.log(`Deleted the account of ${email}.`);
  } finally {
    await context.database.destroy();
  }
});
