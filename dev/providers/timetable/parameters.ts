import type { Position } from '../../../src/domain/geometry/position';
import { createZurichInstant } from '../../../src/domain/time/zurichTime';
import { TRANSPORT_MODES, type TransportMode } from '../../../src/domain/timetable/modes';
import { getTransportation } from '../../../src/services/timetable/parse/mode';
import { toEpochMinute } from '../../network/trips';
import type { EpochMinute } from '../../network/types';

/** Every mode when `transportations[]` names no valid one, as at the provider. */
export function parseModes(parameters: URLSearchParams): readonly TransportMode[] {
  const transportations = parameters.getAll('transportations[]');
  const modes = TRANSPORT_MODES.filter((mode) => transportations.includes(getTransportation(mode)));
  return modes.length > 0 ? modes : TRANSPORT_MODES;
}

/** `text` is `latitude,longitude`; null for anything else. */
export function parsePosition(text: string | null): Position | null {
  const match = /^(-?[\d.]+),(-?[\d.]+)$/.exec(text ?? '');
  return match === null ? null : { lat: Number(match[1]), lon: Number(match[2]) };
}

/** `text` is `YYYY-MM-DD HH:mm` on Zurich clocks; null for anything else. */
export function parseWallClock(text: string | null): EpochMinute | null {
  const match = /^(\d{4}-\d\d-\d\d) (\d\d):(\d\d)$/.exec(text ?? '');
  return match === null ? null : toEpochMinute(createZurichInstant(match[1], Number(match[2]) * 60 + Number(match[3])));
}
