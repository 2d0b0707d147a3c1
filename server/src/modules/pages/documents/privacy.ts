import { NOTIFICATION_TTL_DAYS } from '@sidefoot/api-contract';

import type { LegalDocument } from '../legalPage';
import { DELETION_EFFECT_SECTIONS } from './accountDeletion';

export const PRIVACY_POLICY: LegalDocument = {
  path: '/privacy',
  title: 'Privacy Policy',
  summary:
    'What Sidefoot stores, who sees it, and how to remove it. There are no ads, and we sell nothing about you.',
  mailSubject: 'Sidefoot privacy',
  contactLabel: 'Ask about your data',
  sections: [
    {
      heading: 'What we store',
      listItems: [
        'Account: your email address, and your date of birth to check your age.',
        'Sign-in with Apple or Google: the identifier they give us for you. For Apple we also keep a refresh token, encrypted, to disconnect Sidefoot when you delete your account.',
        'Profile: your name, position, level, city and optional photo.',
        'Matches: those you create or join, the venues you add, attendance marks by organizers, and your monthly counts of joins and creations.',
        'Chats and groups: your memberships, messages, posts, comments, reactions, photos and files, and how far you have read. Location and camera details are removed from photos.',
        'Sidefoot Plus: saved searches, favorite venues, match templates, and the store’s transaction numbers and dates. We never see your payment details.',
        'Notifications: your notifications, your preferences, and a token and clock format for each device.',
        'Safety: whom you block, the reports you make, a copy of reported content, and what moderators decide.',
        'Security: session tokens, sign-in codes and the IP address that asked for each code, all in hashed form.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'Location is optional. If you use it, the app sends a position rounded to about a kilometer, to find the nearest city. It is not stored or logged.',
      ],
    },
    {
      heading: 'Who sees what',
      listItems: [
        'Other players see your name, photo, position, level and city, and the rosters and groups you are in. They never see your email address or date of birth.',
        'A chat is visible to its members, and a group’s feed to every signed-in player.',
        'Anyone with a match’s link sees its title, time and venue, but not its players.',
        'Moderators see reported content, who reported it, and the three messages before a reported message.',
      ],
    },
    {
      heading: 'Other companies',
      listItems: [
        'Apple handles subscriptions and delivers notifications on iPhone, including their text.',
        'Apple and Google confirm who you are if you sign in with them.',
        'Google Maps draws the maps, and receives your IP address and the area you view.',
        'Our email provider delivers sign-in codes and urgent match changes.',
        'Sentry receives crash reports if we have turned them on for your version of the app. They hold the error, your device model and recent app actions, but no messages or location.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `We keep your data while you have an account. Sign-in codes are removed within hours, uploads you never sent after a day, and notifications after ${NOTIFICATION_TTL_DAYS} days. Your phone keeps recent matches and chats for 7 days so that you can read them offline. Signing out clears them.`,
      ],
    },
    ...DELETION_EFFECT_SECTIONS,
  ],
};
