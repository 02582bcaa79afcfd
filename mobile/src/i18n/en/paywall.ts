export const paywall = {
  eyebrow: 'Walkday Pro',
  likes: {
    title: "That's {{likes}} places for today",
    body: 'The free plan saves {{likes}} places a day in each city. Subscribe to keep going, or come back tomorrow.',
  },
  guidance: {
    title: 'Keep the guidance going',
    body: 'The free plan guides you to the first {{stops}} stops. Your whole route stays on the map either way.',
  },
  settings: {
    title: 'Walk the whole day',
    body: 'The free plan saves {{likes}} places a day in each city and guides you to the first {{stops}} stops.',
  },
  noCap: 'Save as many places as you like',
  fullGuidance: 'Guidance to every stop',
  plans: 'Plans',
  period: { monthly: 'Monthly', annual: 'Annual' },
  lasts: { monthly: 'One month', annual: 'Twelve months' },
  noCharge: 'No charge',
  noPayment: 'This build takes no payment. Subscribing unlocks the app on this device.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  subscribed: "You're subscribed. Enjoy the walk.",
  purchaseFailed: "The purchase didn't go through. You're still on the free plan.",
  restored: 'Subscription restored',
  nothingToRestore: 'There is no active subscription to restore',
} as const;
