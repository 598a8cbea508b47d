import type { TransportMode } from '../timetable/modes';

/** Suburban (S1, SN1), replacement (EV1) and metro (M1) lines are written without a space. */
const TRAIN_LINE_PATTERN = /^(?!(?:S|SN|EV|M)\d)([A-Z]+)(\d+)$/;

/** The vehicle sources write `IC1`, where signs and the app's other screens write `IC 1`. */
export function formatLineName(name: string, mode: TransportMode): string {
  return mode === 'train' ? name.replace(TRAIN_LINE_PATTERN, '$1 $2') : name;
}
