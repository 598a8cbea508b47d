import { MINUTE_MS } from '../time/duration';
import type { SharedOffer } from './types';

const MAX_CURRENT_AGE_MS = 5 * MINUTE_MS;

export function isOutdated({ updatedAt }: SharedOffer, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > MAX_CURRENT_AGE_MS;
}
