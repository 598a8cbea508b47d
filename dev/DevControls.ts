import type { Position } from '../src/domain/geometry/position';
import type { FaultMode } from './providers/injectFaults';

/** Changes the running dev entry, from an end-to-end test or a debugger console. */
export interface DevControls {
  setFaultMode(faultMode: FaultMode): void;
  /** While offline, every request fails. */
  setOnline(isOnline: boolean): void;
  setPosition(position: Position): void;
  advanceClock(minuteCount: number): void;
}

declare global {
  var perronDev: DevControls;
}
