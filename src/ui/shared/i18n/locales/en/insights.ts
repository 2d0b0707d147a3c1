export const insights = {
  emptyTitle: 'No matches played yet',
  emptyMessage: 'Your stats appear here after your first match.',
  emptyAction: 'Find a match',
  months: {
    title: 'Matches per month',
    total: 'played in the last {{monthCount}} months',
    partial: '{{count}} so far',
    summary: 'Matches per month. {{counts}}.',
  },
  attendance: {
    title: 'Attendance rate',
    marked: '{{count}} marked by organizers',
    percent: '{{percent}}%',
    empty: 'Your rate appears once an organizer takes attendance at one of your matches.',
  },
  positions: { title: 'Favorite positions', note: 'All matches played' },
} as const;
