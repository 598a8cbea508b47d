import { useMemo } from 'react';
import { MINUTE_MS } from '../domain/time/duration';
import { useClockValue } from './useClockValue';

/** The start of the current minute. The component renders again once a minute. */
export function useCurrentMinute(): Date {
  const minuteIndex = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS));
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}
