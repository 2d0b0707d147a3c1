export const discover = {
  title: 'Discover',
  emptyTitle: 'No matches in this area — create one',
} as const;
