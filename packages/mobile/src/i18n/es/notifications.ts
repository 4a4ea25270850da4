import type { notifications as source } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof source> = {};
