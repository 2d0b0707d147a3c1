import { RADIUS_KM } from '@sidefoot/api-contract';

import type { ServiceContext } from '../../context';
import type { JobPayloads } from '../../database/jobQueue';
import { runTransaction } from '../../database/transaction';
import { listGridCells } from '../cities/geography';
import { notifyUsers, type NewNotification } from '../notifications/service';
import { findAlertMatches, findAlertRecipients, type AlertMatchRow } from './alertRepository';

function createAlert(match: AlertMatchRow, seriesMatchIds: string[]): NewNotification {
  return {
    type: 'match_alert',
    title: match.title,
    body: [
      seriesMatchIds.length > 1
        ? 'A new weekly match fits your search: '
        : 'A new match fits your search: ',
      { type: 'localTime', value: match.startLocal },
      `, ${match.venueName}.`,
    ],
    path: `/matches/${match.id}`,
    actorId: match.organizerId,
    // One key for the series: a retry can select another of its matches for the same user.
    uniqueKey: `match_alert:${seriesMatchIds[0]}`,
  };
}

/** Notifies each user once of a new match or series that fits one of their saved searches. */
export async function sendMatchAlerts(
  context: ServiceContext,
  { matchIds }: JobPayloads['sendMatchAlerts'],
): Promise<void> {
  const matches = await findAlertMatches(context, matchIds);
  const cells = [...new Set(matches.flatMap(match => listGridCells(match, RADIUS_KM.max)))];
  const recipients = await findAlertRecipients(context, {
    matchIds,
    cells,
    now: context.clock.now(),
  });

  for (const match of matches) {
    const userIds = recipients
      .filter(({ matchId }) => matchId === match.id)
      .map(({ userId }) => userId);
    if (userIds.length > 0) {
      await runTransaction(context, transaction =>
        notifyUsers(transaction, userIds, createAlert(match, matchIds)),
      );
    }
  }
}
