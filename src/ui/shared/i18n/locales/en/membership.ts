export const membership = {
  title: 'Membership',
  plans: { free: 'Free plan', paid: 'Sidefoot Plus' },
  shortPlans: { free: 'Free plan', paid: 'Plus' },
  summaries: {
    free: 'Join {{joinLimit}} matches and create {{createLimit}} each month',
    paid: 'Join and create as many matches as you like',
  },
  meters: {
    join: 'Joins used',
    create: 'Creations used',
    fraction: '{{usedCount}}/{{limit}}',
    unlimited: 'Unlimited',
    limitedLabel: '{{name}}: {{usedCount}} of {{limit}}',
    unlimitedLabel: '{{name}}: {{usedCount}}, unlimited',
  },
  resets: 'Resets {{time}}',
  localTime: 'your local time',
  limits: {
    join: {
      title: 'You’ve used all {{limit}} free joins',
      message: 'Get Plus to join {{matchTitle}} now, or wait until your joins reset {{time}}.',
    },
    create: {
      title: 'You’ve used this month’s free match',
      message: 'Get Plus to create another now, or wait until your allowance resets {{time}}.',
    },
    messageWithoutStore: 'Your allowance resets {{time}}.',
    action: 'See Sidefoot Plus',
  },
  hints: {
    join: {
      available_one: 'Uses your last free join this month',
      available_other: 'Uses 1 of your {{count}} remaining joins this month',
      exhausted: 'No free joins left this month',
    },
    create: {
      available: 'Uses your {{count}} free match creation this month',
      exhausted: 'No free match creation left this month',
    },
  },
  lastJoin: {
    title: 'Use your last free join?',
    message: 'It isn’t given back if you leave or don’t get a spot. Your joins reset {{time}}.',
    confirm: 'Use my last join',
    cancel: 'Not now',
  },
  benefits: {
    free: 'Play more with',
    paid: 'Included in',
    unlimited: 'Unlimited joins and match creation',
    alerts: 'Custom match alerts',
    saved: 'Saved searches and favorite venues',
    insights: 'Participation insights',
    templates: 'Recurring match templates',
    attendance: 'Attendance lists for organizers',
  },
  products: {
    label: 'Billing period',
    saving: 'Save {{percent}}%',
    loadError: 'The store’s prices couldn’t be loaded.',
    offline: 'Prices appear when you’re back online.',
    monthly: {
      name: 'Monthly',
      subscription: 'Monthly subscription',
      period: 'per month',
      subscribe: 'Subscribe for {{displayPrice}} a month',
      terms:
        'Renews automatically at {{displayPrice}} a month unless you cancel in your store account at least 24 hours before renewal.',
    },
    yearly: {
      name: 'Yearly',
      subscription: 'Yearly subscription',
      period: 'per year · {{displayPricePerMonth}} a month',
      subscribe: 'Subscribe for {{displayPrice}} a year',
      terms:
        'Renews automatically at {{displayPrice}} a year unless you cancel in your store account at least 24 hours before renewal.',
    },
  },
  purchase: {
    purchased: 'Welcome to Sidefoot Plus',
    pending: 'Your purchase is waiting for approval. Plus starts as soon as it goes through.',
    failed: 'The store couldn’t complete the purchase. Try again.',
    linkedToOtherAccount:
      'You weren’t charged. Your Apple Account is linked to another Sidefoot account. Use Plus there, or delete that account to subscribe here.',
    undelivered:
      'Your purchase went through, but Plus isn’t active yet. We’ll try again automatically, or you can tap Restore purchases.',
  },
  restore: {
    action: 'Restore purchases',
    restored: 'Sidefoot Plus is restored',
    nothingFound: 'No active subscription was found for your store account.',
    linkedToOtherAccount:
      'Your subscription belongs to another Sidefoot account. Sign in to that account to use it.',
  },
  renewal: {
    renewing: 'Renews {{time}}',
    cancelled: 'Ends {{time}}',
    grace_period: 'Payment overdue',
    gracePeriodNotice:
      'Your last payment didn’t go through. Update your payment method by {{time}} to keep Plus.',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in the App Store',
  },
  unavailable: {
    title: 'Plus can’t be bought on Android yet',
    message:
      'If you subscribe on an iPhone, Plus works here too. Just sign in with the same account.',
  },
} as const;
