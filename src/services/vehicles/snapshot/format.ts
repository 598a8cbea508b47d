// The layout that the encoder and the reader share. docs/snapshot-format.md explains it.

/** "PRRN" as a little-endian word. */
export const MAGIC_NUMBER = 0x4e525250;
export const FORMAT_VERSION = 1;
export const SECTION_ALIGNMENT_BYTES = 4;
export const COORDINATE_SCALE = 1e6;
export const EMPTY_STRING_INDEX = 0;

/** A trip is 40 bits: its calendar and the high bits of its profile in `tripWords`, and the rest in `tripBytes`. */
export const TRIP_CALENDAR_SHIFT = 12;
export const TRIP_PROFILE_MASK = 2 ** TRIP_CALENDAR_SHIFT - 1;
export const TRIP_BYTE_BITS = 8;
export const MAX_TRIP_REFERENCE_COUNT = 2 ** 20;

/** `timeSequences` holds the minutes from one event to the next. This byte adds its value to the following one. */
export const TIME_CONTINUATION_BYTE = 255;

/** The longest trip of each duration class, in minutes. */
export const DURATION_LIMITS = [8, 16, 32, 64, 128, 256, 1024, 8192];

/** The sections in file order. Item `i` of a list section spans `offsets[i]` to `offsets[i + 1]`. */
export const SECTION_TYPES = {
  stringOffsets: Uint32Array,
  stringBytes: Uint8Array,
  stationIds: Uint32Array,
  stationNames: Uint32Array,
  stationModes: Uint8Array,
  stationsById: Uint32Array,
  stopLats: Int32Array,
  stopLons: Int32Array,
  stopStations: Uint32Array,
  routeIds: Uint32Array,
  routeNames: Uint32Array,
  routeModes: Uint8Array,
  calendarBits: Uint8Array,
  stopSequenceOffsets: Uint32Array,
  stopSequences: Uint32Array,
  timeSequenceOffsets: Uint32Array,
  timeSequences: Uint8Array,
  timeSequenceDurations: Uint16Array,
  patternRoutes: Uint32Array,
  patternHeadsigns: Uint32Array,
  patternStopSequences: Uint32Array,
  profilePatterns: Uint32Array,
  profileTimeSequences: Uint32Array,
  bucketOffsets: Uint32Array,
  tripWords: Uint32Array,
  tripBytes: Uint8Array,
};

export type SectionName = keyof typeof SECTION_TYPES;

export type Sections = { [Name in SectionName]: (typeof SECTION_TYPES)[Name]['prototype'] };

export const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];

/** Word indices of the header. Dates are days since 1970-01-01. */
export const HEADER = {
  magicNumber: 0,
  formatVersion: 1,
  byteLength: 2,
  releaseEpochDay: 3,
  startEpochDay: 4,
  dayCount: 5,
  /** The byte offset and the element count of each section. */
  sectionTable: 6,
  checksum: 6 + 2 * SECTION_NAMES.length,
};

export const HEADER_WORD_COUNT = HEADER.checksum + 1;

/** FNV-1a over 32-bit words, with the high bits folded into the low ones. */
export function hashWords(words: ArrayLike<number>): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < words.length; index++) hash = Math.imul(hash ^ words[index], 0x01000193);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function getCalendarByteCount(dayCount: number): number {
  return Math.ceil(dayCount / 8);
}
