import type { Disruption, ValidityPeriod } from './types';

/** A period includes its start and excludes its end. */
export function overlapsInterval({ from, to }: ValidityPeriod, startMs: number, endMs: number): boolean {
  return Date.parse(from) <= endMs && (to === null || Date.parse(to) > startMs);
}

/** The current and coming periods; the last period when all have ended. */
export function getDisplayedPeriods({ validityPeriods }: Disruption, now: Date): ValidityPeriod[] {
  const remainingPeriods = validityPeriods.filter((period) => overlapsInterval(period, now.getTime(), Infinity));
  return remainingPeriods.length > 0 ? remainingPeriods : validityPeriods.slice(-1);
}

/** Tests each period separately: a night closure is not valid during the day between two nights. */
export function isValidAt({ validityPeriods }: Pick<Disruption, 'validityPeriods'>, now: Date): boolean {
  return validityPeriods.some((period) => overlapsInterval(period, now.getTime(), now.getTime()));
}
