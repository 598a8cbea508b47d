import type { IsoInstant } from '../../../domain/time/duration';
import type { TransportMode } from '../../../domain/timetable/modes';
import { formatLineName } from '../../../domain/vehicles/formatLineName';
import { interpolatePosition } from '../../../domain/vehicles/interpolatePosition';
import type { VehiclePosition, VehicleSegment } from '../../../domain/vehicles/types';
import { SECONDS_PER_MINUTE } from '../gtfsValues';
import type { Snapshot } from './openSnapshot';
import { getStopId, getStopName, getStopPosition } from './stations';
import type { TripRun } from './TripRun';

/** What the vehicles of one report share. */
export interface VehicleContext {
  snapshot: Snapshot;
  nowMs: number;
  updatedAt: IsoInstant;
}

function createSegments({ snapshot, nowMs }: VehicleContext, run: TripRun, firstIndex: number): VehicleSegment[] {
  const { stopIndices, baseMs, offsetsMs, measuredPosition } = run;
  const segments: VehicleSegment[] = [];
  for (let index = firstIndex; index < stopIndices.length - 1; index++) {
    const toStopIndex = stopIndices[index + 1];
    segments.push({
      departureMs: baseMs + offsetsMs[2 * index],
      arrivalMs: baseMs + offsetsMs[2 * index + 1],
      path: [getStopPosition(snapshot, stopIndices[index]), getStopPosition(snapshot, toStopIndex)],
      toStopId: getStopId(snapshot, toStopIndex),
      toStopName: getStopName(snapshot, toStopIndex),
    });
  }
  if (measuredPosition) {
    const [{ departureMs, path }] = segments;
    segments[0] = { ...segments[0], departureMs: Math.max(departureMs, nowMs), path: [measuredPosition, path[1]] };
  }
  return segments;
}

/**
 * A country-wide report has thousands of vehicles, and the map draws most as dots from `mode`, `lat` and `lon`. The
 * other fields are getters that do their work on demand, so a spread (`{ ...vehicle }`) does not copy them.
 */
export class SnapshotVehicle implements VehiclePosition {
  private cachedSegments?: VehicleSegment[];

  constructor(
    private readonly context: VehicleContext,
    private readonly run: TripRun,
    private readonly segmentIndex: number,
    readonly lat: number,
    readonly lon: number,
  ) {}

  get tripId(): string {
    return this.run.tripId;
  }

  get mode(): TransportMode {
    return this.run.mode;
  }

  get line(): string {
    return formatLineName(this.context.snapshot.getString(this.run.lineStringIndex), this.run.mode);
  }

  get direction(): string {
    return this.context.snapshot.getString(this.run.directionStringIndex);
  }

  get bearing(): number {
    return interpolatePosition(this.segments, this.context.nowMs).bearing;
  }

  get nextStopId(): string {
    return getStopId(this.context.snapshot, this.run.stopIndices[this.segmentIndex + 1]);
  }

  get delayMin(): number | null {
    const delaySeconds = this.run.delaysSeconds?.[this.segmentIndex] ?? null;
    return delaySeconds === null ? null : Math.max(0, Math.floor(delaySeconds / SECONDS_PER_MINUTE));
  }

  get estimated(): boolean {
    return this.run.measuredPosition === null;
  }

  get updatedAt(): IsoInstant {
    return this.context.updatedAt;
  }

  get segments(): VehicleSegment[] {
    this.cachedSegments ??= createSegments(this.context, this.run, this.segmentIndex);
    return this.cachedSegments;
  }
}
