import { MINUTE_MS } from '../../../domain/time/duration';

const MAX_AGE_MS = 5 * MINUTE_MS;
/** For a trip that leaves early, and for the map's interpolation after its last poll. */
const HORIZON_MARGIN_MS = MINUTE_MS;

/** Events this long after a feed's creation cannot affect a position before the feed is dropped. */
export const HORIZON_MS = MAX_AGE_MS + HORIZON_MARGIN_MS;

export function isRealtimeCurrent(updatedAtMs: number, nowMs: number): boolean {
  return nowMs - updatedAtMs <= MAX_AGE_MS;
}
