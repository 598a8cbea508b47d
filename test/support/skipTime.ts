import { setAppState } from './renderApp';

/** Sets the clock forward without running the timers in between, which is much quicker than `advanceTime`. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Leaves the app, and brings it back to the foreground `durationMs` later. */
export async function returnToApp(durationMs: number) {
  await setAppState('background');
  skipTime(durationMs);
  await setAppState('active');
}
