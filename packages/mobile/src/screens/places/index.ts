export type { Place } from '../../store';
export { getHomePlace, useHomePlace } from './useHomePlace';
export { usePlacePicker } from './usePlacePicker';
