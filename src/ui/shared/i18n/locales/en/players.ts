export const players = {
  title: 'Player',
  ownProfile: 'This is what other players see. Your email and date of birth stay private.',
  blocked: 'You blocked this player.',
} as const;
