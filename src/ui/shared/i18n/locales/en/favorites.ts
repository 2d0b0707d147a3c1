export const favorites = {
  addLabel: 'Add {{name}} to favorites',
  removeLabel: 'Remove {{name}} from favorites',
  removeTitle: 'Remove this favorite?',
  removeMessage: '{{name}} will no longer be listed here.',
  remove: 'Remove',
  browse: 'Browse matches',
  noMatches: 'No upcoming matches',
  createLabel: 'Create a match at {{name}}',
  create: 'Create one',
  spots_zero: 'Full',
  spots_one: '{{count}} spot',
  spots_other: '{{count}} spots',
} as const;
