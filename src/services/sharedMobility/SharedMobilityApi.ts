import type { Position } from '../../domain/geometry/position';
import type { BikeStation, SharedCar } from '../../domain/sharedMobility/types';

export interface SharedMobilityApi {
  /** Nearest first. Rejects with a `PartialResultError` when only some of its queries fail. */
  getNearbyCars(position: Position, radiusMeters: number, signal?: AbortSignal): Promise<SharedCar[]>;
  /** Nearest first. */
  getNearbyBikeStations(position: Position, radiusMeters: number, signal?: AbortSignal): Promise<BikeStation[]>;
}
