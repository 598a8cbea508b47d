import type { Disruption } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';
import { MINUTE_MS } from '../../domain/time/duration';

/** The quota of the token is shared by all installations, so notices are requested no more often than this. */
export const DISRUPTION_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export interface DisruptionFeed {
  /** The rail notices that are valid now. */
  listDisruptions(language: Language, signal?: AbortSignal): Promise<Disruption[]>;
}
