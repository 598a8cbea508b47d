import { formatEpochDay } from './epochDay';
import {
  DURATION_LIMITS,
  FORMAT_VERSION,
  getCalendarByteCount,
  hashWords,
  HEADER,
  HEADER_WORD_COUNT,
  MAGIC_NUMBER,
  SECTION_ALIGNMENT_BYTES,
  SECTION_NAMES,
  SECTION_TYPES,
  type Sections,
} from './format';

/** Views of the file's sections. Dates are `YYYY-MM-DD`. */
export interface Snapshot extends Sections {
  releaseDate: string;
  startDate: string;
  /** The last service day. */
  endDate: string;
  startEpochDay: number;
  dayCount: number;
  calendarByteCount: number;
  /** The number of buckets in each duration class. */
  startMinuteCount: number;
  getString(stringIndex: number): string;
}

function assertIntact(condition: boolean, problem: string): void {
  if (!condition) throw new Error(`Invalid timetable snapshot: ${problem}`);
}

function readHeader(bytes: Uint8Array): Uint32Array {
  assertIntact(bytes.length >= HEADER_WORD_COUNT * Uint32Array.BYTES_PER_ELEMENT, 'the header is incomplete');
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_WORD_COUNT);
  const version = header[HEADER.formatVersion];
  const byteLength = header[HEADER.byteLength];
  assertIntact(header[HEADER.magicNumber] === MAGIC_NUMBER, 'the magic number is wrong');
  assertIntact(version === FORMAT_VERSION, `format version is ${version}, expected ${FORMAT_VERSION}`);
  assertIntact(header[HEADER.checksum] === hashWords(header.subarray(0, HEADER.checksum)), 'the header is damaged');
  assertIntact(bytes.length === byteLength, `length is ${bytes.length} bytes, expected ${byteLength}`);
  return header;
}

function readSections(bytes: Uint8Array, header: Uint32Array): Sections {
  const entries = SECTION_NAMES.map((name, sectionIndex) => {
    const [byteOffset, length] = header.subarray(HEADER.sectionTable + 2 * sectionIndex);
    const ArrayType = SECTION_TYPES[name];
    const isInBounds = byteOffset + length * ArrayType.BYTES_PER_ELEMENT <= bytes.length;
    assertIntact(isInBounds && byteOffset % SECTION_ALIGNMENT_BYTES === 0, `section ${name} is out of bounds`);
    return [name, new ArrayType(bytes.buffer as ArrayBuffer, bytes.byteOffset + byteOffset, length)];
  });
  return Object.fromEntries(entries);
}

function assertListsIntact(sections: Sections): void {
  const { stringOffsets, stopSequenceOffsets, timeSequenceOffsets, bucketOffsets } = sections;
  const lists = [
    [stringOffsets, sections.stringBytes],
    [stopSequenceOffsets, sections.stopSequences],
    [timeSequenceOffsets, sections.timeSequences],
    [bucketOffsets, sections.tripWords],
  ];
  const areListsComplete = lists.every(([offsets, values]) => offsets[offsets.length - 1] === values.length);
  assertIntact(areListsComplete, 'an offset section does not end with the length of its list');
  // These offsets bound loops, so a damaged one could freeze the app.
  let index = 1;
  while (index < bucketOffsets.length && bucketOffsets[index - 1] <= bucketOffsets[index]) index++;
  assertIntact(index === bucketOffsets.length, 'bucketOffsets is not ascending');
}

/** Checks the header and the section bounds, and throws when they are invalid. Copies and parses nothing else. */
export function openSnapshot(fileBytes: Uint8Array): Snapshot {
  const bytes = fileBytes.byteOffset % SECTION_ALIGNMENT_BYTES === 0 ? fileBytes : new Uint8Array(fileBytes);
  const header = readHeader(bytes);
  const sections = readSections(bytes, header);
  assertListsIntact(sections);

  const { stringOffsets, stringBytes, bucketOffsets } = sections;
  const startEpochDay = header[HEADER.startEpochDay];
  const dayCount = header[HEADER.dayCount];
  const textDecoder = new TextDecoder();
  const decodedStrings = new Map<number, string>();

  function getString(stringIndex: number): string {
    let text = decodedStrings.get(stringIndex);
    if (text === undefined) {
      text = textDecoder.decode(stringBytes.subarray(stringOffsets[stringIndex], stringOffsets[stringIndex + 1] ?? 0));
      decodedStrings.set(stringIndex, text);
    }
    return text;
  }

  return {
    ...sections,
    releaseDate: formatEpochDay(header[HEADER.releaseEpochDay]),
    startDate: formatEpochDay(startEpochDay),
    endDate: formatEpochDay(startEpochDay + dayCount - 1),
    startEpochDay,
    dayCount,
    calendarByteCount: getCalendarByteCount(dayCount),
    startMinuteCount: (bucketOffsets.length - 1) / DURATION_LIMITS.length,
    getString,
  };
}
