import { useCallback, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/**
 * Returns the UUID of the record that a form creates. It is constant across retries, which makes
 * them idempotent. Call `renewClientId` after a success if the form creates another record.
 */
export function useClientId(): { clientId: string; renewClientId: () => void } {
  const [clientId, setClientId] = useState(() => generateUuid());
  const renewClientId = useCallback(() => setClientId(generateUuid()), []);
  return { clientId, renewClientId };
}
