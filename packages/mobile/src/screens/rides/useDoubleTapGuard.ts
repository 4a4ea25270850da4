import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 1_500;

/**
 * Returns true for `DOUBLE_TAP_TIMEOUT_MS` after each change of `contentKey`. A button that has
 * just taken another's position is disabled meanwhile, so that a second tap does not reach it.
 */
export function useDoubleTapGuard(contentKey: string): boolean {
  const [debouncedKey, setDebouncedKey] = useState(contentKey);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);
  return debouncedKey !== contentKey;
}
