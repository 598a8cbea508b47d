import type { IsoInstant } from '../time/duration';

export interface ValidityPeriod {
  from: IsoInstant;
  /** Null means until further notice. */
  to: IsoInstant | null;
}

export interface Disruption {
  id: string;
  title: string;
  text: string;
  lines: string[];
  stopIds: string[];
  stopNames: string[];
  /** The start of the first validity period. */
  validFrom: IsoInstant;
  /** The end of the last validity period. */
  validTo: IsoInstant | null;
  /** Ordered by start, and never empty. */
  validityPeriods: ValidityPeriod[];
}
