// Re-renders a component when a value that depends on the current time changes.

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  const notifyListeners = (): void => listeners.forEach(listener => listener());
  const intervalId = setInterval(notifyListeners, CLOCK_INTERVAL_MS);
  // Timers stop in the background.
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** `getValue` must return a primitive or a stable reference, since a new one causes a render. */
export function useClockValue<Value>(getValue: (now: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
