export const composer = {
  send: 'Send',
  cancelReply: 'Cancel reply',
} as const;
