import type { Disruption } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';

export interface DisruptionFeed {
  /** The rail notices that are valid now. */
  listDisruptions(language: Language, signal?: AbortSignal): Promise<Disruption[]>;
}
