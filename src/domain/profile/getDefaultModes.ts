import { TRANSPORT_MODES, type TransportMode } from '../timetable/modes';
import type { Settings } from './types';

/** The modes that a search starts with, in the order of `TRANSPORT_MODES`. */
export function getDefaultModes({
  defaultModes,
  boatsIncluded,
}: Pick<Settings, 'defaultModes' | 'boatsIncluded'>): TransportMode[] {
  return TRANSPORT_MODES.filter((mode) => (mode === 'boat' ? boatsIncluded : defaultModes.includes(mode)));
}
