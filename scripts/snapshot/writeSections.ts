import { toEpochDay } from '../../src/services/vehicles/snapshot/epochDay';
import {
  FORMAT_VERSION,
  hashWords,
  HEADER,
  HEADER_WORD_COUNT,
  MAGIC_NUMBER,
  SECTION_ALIGNMENT_BYTES,
  SECTION_NAMES,
  type Sections,
} from '../../src/services/vehicles/snapshot/format';
import type { NetworkInput } from './types';

/** Returns the file: the header, then each section at an aligned offset. */
export function writeSections({ releaseDate, startDate, dayCount }: NetworkInput, sections: Sections): Uint8Array {
  const header = new Uint32Array(HEADER_WORD_COUNT);
  let byteLength = header.byteLength;
  const byteOffsets = SECTION_NAMES.map((name, sectionIndex) => {
    const byteOffset = byteLength;
    header.set([byteOffset, sections[name].length], HEADER.sectionTable + 2 * sectionIndex);
    byteLength += Math.ceil(sections[name].byteLength / SECTION_ALIGNMENT_BYTES) * SECTION_ALIGNMENT_BYTES;
    return byteOffset;
  });
  header[HEADER.magicNumber] = MAGIC_NUMBER;
  header[HEADER.formatVersion] = FORMAT_VERSION;
  header[HEADER.byteLength] = byteLength;
  header[HEADER.releaseEpochDay] = toEpochDay(releaseDate);
  header[HEADER.startEpochDay] = toEpochDay(startDate);
  header[HEADER.dayCount] = dayCount;
  header[HEADER.checksum] = hashWords(header.subarray(0, HEADER.checksum));

  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(header.buffer));
  SECTION_NAMES.forEach((name, index) => bytes.set(new Uint8Array(sections[name].buffer), byteOffsets[index]));
  return bytes;
}
