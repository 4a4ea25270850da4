import type { places as source } from '../en/places';
import type { Translation } from '../types';

export const places: Translation<typeof source> = {};
