/** The shorter distance between two values in `[0, period)`: minutes 1430 and 10 of a day are 20 apart. */
export function getCyclicDistance(first: number, second: number, period: number): number {
  const difference = Math.abs(first - second);
  return Math.min(difference, period - difference);
}
