export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD', 'ANY'] as const;
export type Position = (typeof POSITIONS)[number];

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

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
