// Applies server frames to the query cache.

import { AppState } from 'react-native';

import type { Unsubscribe } from '../../platform';
import { addAppListener, receiveFrame, type AppStore } from '../../store';
import { api, BOOKING_TAGS, type CacheTag, type ServerFrame } from '../api';
import { cacheMessage } from './messages';

const INVALIDATION_DELAY_MS = 150;

function getStaleTags(frame: ServerFrame): CacheTag[] {
  switch (frame.type) {
    // The server does not replay the events from before `ready`.
    case 'ready':
      return [...BOOKING_TAGS, 'Messages'];
    case 'request':
    case 'response':
    case 'ride.state':
      return BOOKING_TAGS;
    case 'message':
      return ['Badges'];
    case 'match':
      return ['Matches'];
    default:
      return [];
  }
}

/** Frames that arrive within `INVALIDATION_DELAY_MS` of the first share one refetch. */
export function startCacheUpdates({ dispatch }: AppStore): Unsubscribe {
  const staleTags = new Set<CacheTag>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function invalidateStaleTags(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    dispatch(api.util.invalidateTags([...staleTags]));
    staleTags.clear();
  }

  return dispatch(
    addAppListener({
      actionCreator: receiveFrame,
      effect: ({ payload: frame }) => {
        if (frame.type === 'message') void dispatch(cacheMessage(frame.message));
        getStaleTags(frame).forEach(tag => staleTags.add(tag));
        if (staleTags.size === 0) return;
        // Android suspends timers in the background, where a cancellation must still remove its reminder.
        if (AppState.currentState === 'background') invalidateStaleTags();
        else timeoutId ??= setTimeout(invalidateStaleTags, INVALIDATION_DELAY_MS);
      },
    }),
  );
}
