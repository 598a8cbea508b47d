import { MINUTE_MS } from '../time/duration';

function assignSteps(timesMs: number[], startIndex: number, endIndex: number, startMs: number, stepMs: number): void {
  for (let index = startIndex; index < endIndex; index += 2) {
    timesMs[index] = startMs + ((index - startIndex) / 2) * stepMs;
    timesMs[index + 1] = timesMs[index] + stepMs;
  }
}

/** Spreads the segments from `startIndex` to before `endIndex`, which all depart and arrive at one instant. */
function spreadGroup(timesMs: number[], startIndex: number, endIndex: number): void {
  const instantMs = timesMs[startIndex];
  const segmentCount = (endIndex - startIndex) / 2;
  if (endIndex < timesMs.length) {
    const nextEventMs = timesMs[endIndex] > instantMs ? timesMs[endIndex] : timesMs[endIndex + 1];
    const stepMs = Math.floor(Math.min(nextEventMs - instantMs, MINUTE_MS) / (segmentCount + 1));
    assignSteps(timesMs, startIndex, endIndex, instantMs, stepMs);
    timesMs[endIndex] = Math.max(timesMs[endIndex], timesMs[endIndex - 1]);
  } else if (startIndex > 0) {
    const previousEventMs = timesMs[startIndex - 1] < instantMs ? timesMs[startIndex - 1] : timesMs[startIndex - 2];
    const stepMs = Math.floor(Math.min(instantMs - previousEventMs, MINUTE_MS) / (segmentCount + 1));
    assignSteps(timesMs, startIndex, endIndex, instantMs - segmentCount * stepMs, stepMs);
    timesMs[startIndex - 1] = Math.min(timesMs[startIndex - 1], timesMs[startIndex]);
  }
}

/**
 * Timetables have whole minutes, so close stops share a time and a vehicle would jump between them. This gives such
 * segments a part of the following minute, or of the preceding one at the end of the trip.
 *
 * `timesMs` holds the departure and arrival of each segment in ascending order, and is changed in place. Its first and
 * last value stay the same.
 */
export function spreadZeroDurationSegments(timesMs: number[]): void {
  for (let index = 0; index < timesMs.length; index += 2) {
    if (timesMs[index] !== timesMs[index + 1]) continue;
    let endIndex = index + 2;
    while (timesMs[endIndex + 1] === timesMs[index]) endIndex += 2;
    spreadGroup(timesMs, index, endIndex);
    index = endIndex - 2;
  }
}
