import type { settings as source } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {};
