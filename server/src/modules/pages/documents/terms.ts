import {
  AUTO_HIDE_REPORTER_COUNT,
  FREE_CREATES_PER_MONTH,
  FREE_JOINS_PER_MONTH,
  MIN_AGE_YEARS,
} from '@sidefoot/api-contract';

import type { LegalDocument } from '../legalPage';

export const TERMS: LegalDocument = {
  path: '/terms',
  title: 'Terms and community standards',
  summary: 'By using Sidefoot you agree to play fair, on the pitch and in the app.',
  mailSubject: 'Sidefoot terms',
  contactLabel: 'Contact us',
  sections: [
    {
      heading: 'Who can use Sidefoot',
      paragraphs: [
        `You must be ${MIN_AGE_YEARS} or older and give your real date of birth. Your account is yours alone, and you are responsible for what is done with it.`,
      ],
    },
    {
      heading: 'Community standards',
      paragraphs: [
        'We have zero tolerance for objectionable content and abusive behavior. In profiles, matches, chats and groups, we do not allow:',
      ],
      listItems: [
        'Harassment, bullying, threats or encouraging violence.',
        'Hate based on race, ethnicity, religion, gender, sexuality, age or disability.',
        'Sexual, graphic or illegal content.',
        'Spam, scams, advertising or made-up matches.',
        'Pretending to be someone else, or sharing their private details.',
      ],
    },
    {
      heading: 'Child safety',
      paragraphs: [
        'Sidefoot is for adults. Child sexual abuse and exploitation are forbidden in every form. We remove such content, suspend the account and report it to the authorities.',
        'Report any concern about a child in the app, or write to our child safety contact at the address below. If someone is in danger, call your local emergency number first.',
      ],
    },
    {
      heading: 'Reporting and blocking',
      paragraphs: [
        'You can report a player, message, post, comment or match, and block any player. They are not told who reported or blocked them.',
        `We review reports within 24 hours. Content that ${AUTO_HIDE_REPORTER_COUNT} different people report is hidden until then. We hide content that breaks these standards and may suspend its author, which cancels their upcoming matches. To appeal, write to us.`,
      ],
    },
    {
      heading: 'Matches',
      paragraphs: [
        'Players organize the matches. We do not check players or venues, and you take part at your own risk. Any match fee is paid to the organizer outside the app.',
      ],
    },
    {
      heading: 'Sidefoot Plus',
      paragraphs: [
        `A free account can join ${FREE_JOINS_PER_MONTH} matches and create ${FREE_CREATES_PER_MONTH} each month. Sidefoot Plus lifts these limits. It is billed by your app store and renews until you cancel it there. The store handles refunds.`,
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you post stays yours. You allow us to store it and show it to the people you share it with. You can delete it, or your whole account, at any time.',
      ],
    },
  ],
};
