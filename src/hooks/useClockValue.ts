import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain/time/duration';
import { useDependencies } from './useDependencies';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer serves every subscriber, so that all countdowns change in the same frame. */
function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * Derives a value from the current time, and renders the component again only when that value changes.
 * `selectValue` runs every second, and its result must change less often than that.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  const { getCurrentTime } = useDependencies();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getCurrentTime()));
}
