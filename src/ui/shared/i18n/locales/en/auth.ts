export const auth = {
  welcome: {
    tagline: 'Pickup soccer, wherever you are.',
    continueWith: {
      apple: 'Continue with Apple',
      google: 'Continue with Google',
      email: 'Continue with email',
    },
    providerFailed: 'That sign-in didn’t work. Try again, or continue with email.',
    ageBadge: '{{age}}+',
    adultsOnly:
      'For adults {{age}} and older. By continuing, you agree to the Terms and Privacy Policy.',
  },
  email: {
    title: 'What’s your email?',
    description: 'We’ll send you a code to sign in or create your account. No password needed.',
    label: 'Email',
    placeholder: 'you@example.com',
    required: 'Enter your email address.',
    submit: 'Send code',
  },
  linkAccount: {
    title: 'You already have an account',
    description:
      'Enter its email and we’ll send a code to confirm it’s yours. You only do this once.',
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
