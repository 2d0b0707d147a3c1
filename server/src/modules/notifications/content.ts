import type { NotificationCategory, NotificationType } from '@sidefoot/api-contract';

import { formatLocalTime } from '../../time/formatLocalTime';
import { getPublicName } from '../users/service';

/**
 * A body is rendered at display time. A time then follows the reader's clock setting, and the name
 * of a deleted actor disappears without a change to the stored row.
 */
export type BodyPart = string | { type: 'actorName' } | { type: 'localTime'; value: string };

export interface NotificationContent {
  title: string;
  /** Concatenated without separators. */
  body: BodyPart[];
  /** The deep link path that a tap opens. */
  path: string;
  /** The user whom the content names. It is withheld from anyone who has a block with that user. */
  actorId?: string | null;
}

interface DeliveryRule {
  category: NotificationCategory;
  /** An urgent notification is emailed to a user whom APNs cannot reach. */
  isUrgent: boolean;
}

export const DELIVERY_RULES: Record<NotificationType, DeliveryRule> = {
  join_requested: { category: 'matchUpdates', isUrgent: false },
  player_confirmed: { category: 'matchUpdates', isUrgent: false },
  player_waitlisted: { category: 'matchUpdates', isUrgent: false },
  player_promoted: { category: 'matchUpdates', isUrgent: true },
  player_removed: { category: 'matchUpdates', isUrgent: false },
  player_left: { category: 'matchUpdates', isUrgent: false },
  match_changed: { category: 'matchUpdates', isUrgent: true },
  match_cancelled: { category: 'matchUpdates', isUrgent: true },
  match_handed_over: { category: 'matchUpdates', isUrgent: false },
  match_reminder: { category: 'matchUpdates', isUrgent: false },
  match_alert: { category: 'alerts', isUrgent: false },
  post_commented: { category: 'groups', isUrgent: false },
  comment_replied: { category: 'groups', isUrgent: false },
};

export function renderBody(
  body: BodyPart[],
  { actorName, uses24HourClock }: { actorName: string | null; uses24HourClock: boolean },
): string {
  return body
    .map(part => {
      if (typeof part === 'string') {
        return part;
      }
      return part.type === 'actorName'
        ? getPublicName(actorName)
        : formatLocalTime(part.value, uses24HourClock);
    })
    .join('');
}
