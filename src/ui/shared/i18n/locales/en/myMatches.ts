export const myMatches = {
  title: 'My matches',
  periods: { upcoming: 'Upcoming', past: 'Past' },
  emptyTitles: { upcoming: 'No matches lined up', past: 'No matches played yet' },
  emptyMessages: {
    upcoming: 'Matches you join or organize show up here.',
    past: 'Your matches move here after the final whistle.',
  },
  requestCount_one: '{{count}} request',
  requestCount_other: '{{count}} requests',
  findMatch: 'Find a match',
} as const;
