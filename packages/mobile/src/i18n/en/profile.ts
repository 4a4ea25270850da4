export const profile = { setupTitle: 'About you' } as const;
