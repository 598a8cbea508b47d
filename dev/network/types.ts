import type { Position } from '../../src/domain/geometry/position';
import type { Category } from './categories';

/** Whole minutes since the Unix epoch. Zurich's UTC offset is whole hours, so `% 60` is the minute on Swiss clocks. */
export type EpochMinute = number;

export interface DemoStop extends Position {
  id: string;
  name: string;
}

/** A line that runs in both directions around the clock. */
export interface Line {
  category: Category;
  /** Empty for a train without a line number. */
  number: string;
  /** A divisor of 60. */
  headwayMinutes: number;
  /** A minute of the hour at which a trip leaves the first stop. */
  outboundMinute: number;
  /** A minute of the hour at which a trip leaves the last stop. */
  inboundMinute: number;
  stops: DemoStop[];
}

/** Offsets are minutes after the start of the trip. */
export interface PatternCall {
  stop: DemoStop;
  arrivalOffset: number;
  departureOffset: number;
}

/** One direction of a line. */
export interface Pattern {
  /** The position in `DemoNetwork.patterns`. */
  index: number;
  line: Line;
  startMinuteOfHour: number;
  calls: PatternCall[];
}

export interface DemoTrip {
  pattern: Pattern;
  startMinute: EpochMinute;
}

export interface Walk {
  stop: DemoStop;
  durationMinutes: number;
}

/** A stop with the patterns that call there and the stops within walking distance. */
export interface NetworkStop extends DemoStop {
  patternCalls: { pattern: Pattern; callIndex: number }[];
  footpaths: Walk[];
}

export interface DemoNetwork {
  stopsById: Map<string, NetworkStop>;
  patterns: Pattern[];
}
