import type { LegalDocument } from '../legalPage';

/** The privacy policy shows these too. */
export const DELETION_EFFECT_SECTIONS: LegalDocument['sections'] = [
  {
    heading: 'What deleting your account removes',
    listItems: [
      'Your email address, name, date of birth, city and profile photo.',
      'Every photo and file you uploaded.',
      'Your sign-ins, Apple and Google links, devices, notifications and preferences.',
      'Your saved searches, favorite venues and match templates.',
      'Your group memberships and your spots in upcoming matches. Upcoming matches you organize are cancelled.',
    ],
  },
  {
    heading: 'What stays afterwards',
    listItems: [
      'Your messages, posts, comments and match notes, shown under “Deleted player”, unless you choose to erase them too.',
      'Your reactions, blocks, places on past rosters and attendance marks, and the matches, venues and groups you created, all without your name.',
      'The text of anything you wrote that was reported, the reports you made, and what moderators decided.',
      'The store’s subscription records, so that you can restore a purchase to a new account.',
    ],
  },
];

export const ACCOUNT_DELETION: LegalDocument = {
  path: '/delete-account',
  title: 'Delete your account',
  summary: 'You can delete your Sidefoot account in the app, or ask us to do it.',
  mailSubject: 'Delete my Sidefoot account',
  contactLabel: 'Request deletion by email',
  sections: [
    {
      heading: 'In the app',
      paragraphs: [
        'Open Profile, then Settings, then Delete account. It takes effect at once and can’t be undone.',
      ],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        'Email us from the address of your account, using the button below. Tell us if you also want what you wrote erased. We will reply to that address to confirm before we delete anything.',
      ],
    },
    {
      heading: 'If you have Sidefoot Plus',
      paragraphs: [
        'Deleting your account does not stop the billing. Cancel the subscription in your app store’s settings.',
      ],
    },
    ...DELETION_EFFECT_SECTIONS,
  ],
};
