export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD', 'ANY'] as const;
export type Position = (typeof POSITIONS)[number];

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

/** ISO 8601 weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const PLANS = ['free', 'paid'] as const;
export type Plan = (typeof PLANS)[number];

export const USER_STATUSES = ['active', 'suspended', 'deleted'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const MATCH_STATUSES = ['open', 'full', 'cancelled', 'completed'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const PARTICIPATION_STATES = [
  'requested',
  'confirmed',
  'waitlisted',
  'left',
  'removed',
] as const;
export type ParticipationState = (typeof PARTICIPATION_STATES)[number];

/** A participation's attendance is `unknown` until the organizer sets one of these. */
export const ATTENDANCE_MARKS = ['present', 'absent', 'no_show'] as const;

/** How a player appears to a viewer: `blocked` by the viewer, or `anonymous` after blocking the viewer. */
export const PLAYER_VISIBILITIES = ['visible', 'blocked', 'anonymous'] as const;
export type PlayerVisibility = (typeof PLAYER_VISIBILITIES)[number];

export const NOTIFICATION_CATEGORIES = ['matchUpdates', 'chat', 'alerts', 'groups'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NOTIFICATION_TYPES = [
  'join_requested',
  'player_confirmed',
  'player_waitlisted',
  'player_promoted',
  'player_removed',
  'player_left',
  'match_changed',
  'match_cancelled',
  'match_handed_over',
  'match_reminder',
  'match_alert',
  'post_commented',
  'comment_replied',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const CONVERSATION_TYPES = ['direct', 'match', 'group'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

export const REPORT_TARGET_TYPES = ['user', 'message', 'post', 'comment', 'match'] as const;

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_RESOLUTIONS = ['hide', 'dismiss', 'suspend'] as const;
export type ReportResolution = (typeof REPORT_RESOLUTIONS)[number];

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];
