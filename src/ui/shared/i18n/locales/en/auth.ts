export const auth = {
  welcome: {
    tagline: 'Pickup soccer, wherever you are.',
    continueWithEmail: 'Continue with email',
    ageBadge: '{{age}}+',
    adultsOnly: 'For adults {{age}} and older.',
  },
  email: {
    title: 'What’s your email?',
    description: 'We’ll send you a code to sign in or create your account. No password needed.',
    label: 'Email',
    placeholder: 'you@example.com',
    required: 'Enter your email address.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    description: 'We sent a {{length}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Code',
    incomplete: 'Enter all {{length}} digits.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  ageGate: {
    title: 'When were you born?',
    description:
      'Sidefoot is for adults. Other players never see your date of birth, and you can’t change it later.',
    label: 'Date of birth',
    placeholder: 'Choose a date',
    required: 'Choose your date of birth.',
    submit: 'Create account',
    underageTitle: 'You can’t join yet',
    expiredTitle: 'Your sign-in has expired',
    expiredMessage: 'Start again to create your account.',
    backToStart: 'Back to start',
  },
} as const;
