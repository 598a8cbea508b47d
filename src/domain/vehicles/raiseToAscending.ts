/** Raises each time that is before its predecessor to it, so that a vehicle never moves backwards. */
export function raiseToAscending(times: number[]): number[] {
  let latestTime = -Infinity;
  return times.map((time) => {
    latestTime = Math.max(latestTime, time);
    return latestTime;
  });
}
