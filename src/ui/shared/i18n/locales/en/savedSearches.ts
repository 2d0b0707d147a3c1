export const savedSearches = {
  save: 'Save search',
  saved: 'Search saved. Find it in your profile.',
  create: 'New saved search',
  alert: 'Alert me',
  alertOn: 'You’re notified when a new match fits',
  alertOff: 'No notifications for this search',
  alertStates: { on: 'Alert on', off: 'Alert off', paused: 'Alert paused' },
  deleteTitle: 'Delete this saved search?',
  deleteMessage: 'You’ll get no more alerts for it.',
} as const;
