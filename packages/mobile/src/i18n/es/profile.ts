import type { profile as source } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof source> = { setupTitle: 'Sobre ti' };
