import { selectIsOnline, useAppSelector } from '../store';

/** Returns whether the device has a network connection. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
