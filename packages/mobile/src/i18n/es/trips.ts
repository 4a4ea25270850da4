import type { trips as source } from '../en/trips';
import type { Translation } from '../types';

export const trips: Translation<typeof source> = {};
