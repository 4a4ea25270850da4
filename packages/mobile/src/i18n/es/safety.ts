import type { safety as source } from '../en/safety';
import type { Translation } from '../types';

export const safety: Translation<typeof source> = {};
