import type { Disruption, ValidityPeriod } from './types';

/** A period includes its start and excludes its end. */
export function overlapsInterval({ from, to }: ValidityPeriod, startMs: number, endMs: number): boolean {
  return Date.parse(from) <= endMs && (to === null || Date.parse(to) > startMs);
}

/** The periods that have not ended at `now`, in their original order. */
export function getRemainingPeriods({ validityPeriods }: Disruption, now: Date): ValidityPeriod[] {
  return validityPeriods.filter((period) => overlapsInterval(period, now.getTime(), Infinity));
}

/** Tests each period separately: a night closure is not valid during the day between two nights. */
export function isValidAt({ validityPeriods }: Pick<Disruption, 'validityPeriods'>, now: Date): boolean {
  return validityPeriods.some((period) => overlapsInterval(period, now.getTime(), now.getTime()));
}
