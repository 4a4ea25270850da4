import type { requests as source } from '../en/requests';
import type { Translation } from '../types';

export const requests: Translation<typeof source> = {};
