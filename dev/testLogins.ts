/** The demo accounts that the dev controls sign in to with one tap. */
export const TEST_LOGINS = {
  player: {
    email: 'player@sidefoot.example',
    displayName: 'Jordan M.',
    description: 'Free player',
  },
  organizer: {
    email: 'organizer@sidefoot.example',
    displayName: 'Maya R.',
    description: 'Free organizer',
  },
  plus: {
    email: 'plus@sidefoot.example',
    displayName: 'Alex T.',
    description: 'Plus member',
  },
  expired: {
    email: 'expired@sidefoot.example',
    displayName: 'Casey L.',
    description: 'Expired Plus member',
  },
  atLimit: {
    email: 'limit@sidefoot.example',
    displayName: 'Riley K.',
    description: 'Free player at the limits',
  },
  staff: { email: 'staff@sidefoot.example', displayName: 'Morgan D.', description: 'Moderator' },
};
