export const plusTools = {
  sectionTitle: 'With Sidefoot Plus',
  lockedLabel: 'Needs Plus',
  upsellTitle: 'Unlock {{tool}} with Plus',
  introHint: 'Included in Sidefoot Plus',
  expiredNotice:
    'Your Plus has ended. Everything you saved is kept, and works again when you renew.',
  renew: 'Renew Sidefoot Plus',
  itemCount: '{{itemCount}} of {{limit}} saved',
  delete: 'Delete',
  deleteLabel: 'Delete {{name}}',
  tools: {
    savedSearches: {
      title: 'Alerts and saved searches',
      noun: 'alerts',
      headline: 'Hear about new matches first',
      summary: 'Save a search and get an alert when a new match fits it.',
      points: [
        'Choose a city, distance, levels and days',
        'Run a saved search with one tap',
        'Join before the spots are gone',
      ],
    },
    favorites: {
      title: 'Favorite venues',
      noun: 'favorites',
      headline: 'Keep your fields close',
      summary: 'Heart the venues you like and see their next matches in one place.',
      points: [
        'See the next matches at each favorite',
        'Find favorites first when you create a match',
      ],
    },
    templates: {
      title: 'Templates',
      noun: 'templates',
      headline: 'Set up your weekly game once',
      summary: 'Save a match as a template, and repeat it week after week.',
      points: [
        'Reuse the venue, time, size and notes',
        'Create weeks of matches in one go',
        'Keep the same start when the clocks change',
      ],
    },
    attendance: {
      title: 'Attendance',
      noun: 'attendance',
      headline: 'Know who showed up',
      summary: 'Keep an attendance list for each match you organize.',
      points: ['Mark players present, absent or no-show', 'Mark everyone present with one tap'],
    },
    insights: {
      title: 'Insights',
      noun: 'insights',
      headline: 'See your season at a glance',
      summary: 'Every match you play adds to your stats.',
      points: ['Matches played each month', 'Your attendance rate', 'The positions you play most'],
    },
  },
} as const;
