export const settings = {
  title: 'Settings',
  summary: 'Notifications, privacy and account',
  sections: {
    notifications: 'Notifications',
    safety: 'Safety',
    permissions: 'Permissions',
    about: 'About',
    account: 'Account',
  },
  notifications: {
    matchUpdates: { title: 'Match updates', hint: 'Spots, changes and reminders' },
    chat: { title: 'Chat', hint: 'New messages' },
    alerts: { title: 'Match alerts', hint: 'From your saved searches' },
    groups: { title: 'Groups', hint: 'Comments and replies' },
  },
  permissions: {
    names: {
      location: 'Location',
      camera: 'Camera',
      photos: 'Photos',
      notifications: 'Notifications',
    },
    statuses: {
      granted: 'Allowed',
      denied: 'Asked when needed',
      blocked: 'Not allowed',
      unavailable: 'Not available',
    },
  },
  blocked: {
    title: 'Blocked players',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'To block or report a player, open their profile or press and hold one of their messages.',
  },
  support: 'Contact support',
  terms: 'Terms and standards',
  credits: 'Data credits',
  creditsDetail: 'Cities from GeoNames, CC BY 4.0',
  version: 'Sidefoot {{version}}',
  deletion: {
    title: 'Delete account',
    warning: 'This takes effect at once and can’t be undone.',
    effects: {
      profile: {
        title: 'Your profile is erased',
        hint: 'With your email, photos, files and everything you saved.',
      },
      matches: { title: 'You leave upcoming matches', hint: 'Those you organize are cancelled.' },
      messages: {
        title: 'Your messages and posts stay',
        hint: 'They’re shown under “Deleted player”, unless you erase them below.',
      },
    },
    eraseText: 'Also erase what I wrote',
    eraseTextHint:
      'Messages, posts, comments and match notes. Moderators keep text that was reported.',
    subscription: 'Have Sidefoot Plus?',
    subscriptionHint: 'Billing continues until you cancel it in the App Store.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirmationError: 'Type {{word}} to delete your account.',
    submit: 'Delete my account',
    done: 'Your account was deleted.',
  },
} as const;
