import type { SharedCar } from '../../domain/sharedMobility/types';

/** Some of the car queries failed. `cause` is the error of the first failed one. */
export class PartialResultError extends Error {
  override readonly name = 'PartialResultError';
  /** What the successful queries returned, nearest first. */
  readonly cars: SharedCar[];

  constructor(cars: SharedCar[], cause: unknown) {
    super(`Some car queries failed; the others returned ${cars.length} cars`, { cause });
    this.cars = cars;
  }
}
