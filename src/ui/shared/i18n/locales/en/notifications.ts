export const notifications = {
  title: 'Notifications',
  bellLabel_zero: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} unread',
  bellLabel_other: 'Notifications, {{count}} unread',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Confirmations, changes and reminders for your matches show up here.',
} as const;
