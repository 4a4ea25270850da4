import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns the UUID of the record that a form creates. Retries reuse it, so they are idempotent. */
export function useClientId(): string {
  const [clientId] = useState(() => generateUuid());
  return clientId;
}
