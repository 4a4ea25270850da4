import type { rides as source } from '../en/rides';
import type { Translation } from '../types';

export const rides: Translation<typeof source> = {};
