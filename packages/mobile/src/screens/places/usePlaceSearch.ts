import { useEffect, useState } from 'react';

import type { QueryResult } from '../../components';
import { api, type GeocodeResultPage } from '../../services/api';

export const SEARCH_DEBOUNCE_MS = 200;

/** Searches for `text`. Responses are cached per query, so a late one never replaces a newer one. */
export function usePlaceSearch(text: string): QueryResult<GeocodeResultPage> {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  const query = api.useSearchPlacesQuery({ q: debouncedText });
  const isStale = text !== debouncedText || (query.isFetching && !query.currentData);
  if (!isStale) return query;
  // The previous results stay visible while the next load, so the list does not flash on each key.
  // An empty page does not, because it would report `text` as not found.
  return { ...query, currentData: query.data?.items.length ? query.data : undefined };
}
