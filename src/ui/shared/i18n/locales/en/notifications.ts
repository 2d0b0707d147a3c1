export const notifications = {
  title: 'Notifications',
  bellLabel_zero: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Confirmations, changes and reminders for your matches show up here.',
  pushOff: {
    title: 'Push is off',
    message: 'Turn it on to hear when a spot opens or a match changes.',
    actions: { denied: 'Turn on', blocked: 'Settings' },
  },
} as const;
