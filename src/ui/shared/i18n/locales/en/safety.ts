export const safety = {
  blockedLabel: 'Blocked',
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s messages, posts or matches. You both stay in any match you already share. They won’t be told.',
    confirm: 'Block',
    done: 'You blocked {{name}}',
  },
  unblock: {
    action: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    message: 'They’ll be able to see what you post, message you and join your matches again.',
    confirm: 'Unblock',
    done: 'You unblocked {{name}}',
  },
  suspension: { title: 'You can’t sign in', openTerms: 'Read the standards' },
  reportActions: {
    user: 'Report player',
    message: 'Report message',
    post: 'Report post',
    comment: 'Report comment',
    match: 'Report match',
  },
} as const;
