import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { ServiceContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import type { TransactionContext } from '../../database/transaction';
import { countOpenItems } from './repository';

const MAIL_INTERVAL_MINUTES = 15;

/** The reports of one interval share a job, so that many reports cause one mail. */
export function scheduleStaffMail(transaction: TransactionContext): Promise<void> {
  const runAt = roundToNearestMinutes(transaction.clock.now(), {
    nearestTo: MAIL_INTERVAL_MINUTES,
    roundingMethod: 'ceil',
  });
  return enqueueJob(transaction, 'emailOpenItemCount', {}, { runAt, jobKey: 'emailOpenItemCount' });
}

/** The mail holds no content and no name, because account deletion cannot reach a mailbox. */
export async function emailOpenItemCount(context: ServiceContext): Promise<void> {
  const openItemCount = await countOpenItems(context);
  if (openItemCount > 0) {
    await context.mailer.sendMail({
      to: context.config.SUPPORT_EMAIL,
      subject: `Sidefoot reports: ${openItemCount} to review`,
      text: 'There is a new report. Open Profile, then Reports, in the app. The terms promise a review within 24 hours.',
    });
  }
}
