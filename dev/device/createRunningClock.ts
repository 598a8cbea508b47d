import { MINUTE_MS } from '../../src/domain/time/duration';

interface RunningClock {
  getCurrentTime(): Date;
  advanceClock(minuteCount: number): void;
}

/** Starts at `startTime` and then runs at the speed of the system clock. */
export function createRunningClock(startTime: Date): RunningClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceClock(minuteCount) {
      offsetMs += minuteCount * MINUTE_MS;
    },
  };
}
