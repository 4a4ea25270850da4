export const auth = {
  language: 'Language',
  headline: 'Your neighbors are going your way.',
  benefits: {
    consent: 'You both choose who you ride with',
    intersection: 'Meet at a corner, not at your door',
    costSplit: 'Split the gas. No fares, no fees',
  },
  signIn: 'Sign in',
  signOut: 'Sign out',
  signInFailed: 'We couldn’t sign you in. Try again.',
  sessionExpired: 'You were signed out. Sign in again to continue.',
  serviceArea: 'For commutes in Los Angeles County',
} as const;
