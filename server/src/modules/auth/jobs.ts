import { subHours } from 'date-fns/subHours';

import type { ServiceContext } from '../../context';
import { deleteCodesCreatedBefore } from './codeRepository';
import { deleteExpiredAuthorizations } from './identityRepository';
import { deleteExpiredSessions } from './sessionRepository';

export async function deleteExpiredCredentials(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  // An expired code still counts toward the hourly limits.
  await deleteCodesCreatedBefore(context, subHours(now, 1));
  await deleteExpiredSessions(context, now);
  await deleteExpiredAuthorizations(context, now);
}
