import type { chat as source } from '../en/chat';
import type { Translation } from '../types';

export const chat: Translation<typeof source> = {};
