import type { PbfReader } from 'pbf';

export const LENGTH_DELIMITED_WIRE_TYPE = 2;
export const VARINT_CONTINUATION_BIT = 0x80;
/** Set in the first byte of a tag that is longer than one byte or has a fixed-width value. */
export const UNCOMMON_TAG_BITS = 0x85;

const WIRE_TYPE_BITS = 3;

/** The offset of each field's value, by field number up to 5. */
export type FieldOffsets = (number | null)[];

/** Reads the length at `lengthOffset`. pbf reads past the end of its buffer without an error, so this checks it. */
export function readEndOffset(pbf: PbfReader, lengthOffset: number): number {
  const firstByte = pbf.buf[lengthOffset];
  const isOneByte = firstByte < VARINT_CONTINUATION_BIT;
  pbf.pos = isOneByte ? lengthOffset + 1 : lengthOffset;
  const endOffset = (isOneByte ? firstByte : pbf.readVarint()) + pbf.pos;
  if (endOffset > pbf.length) throw new RangeError(`Message ends at byte ${endOffset} of ${pbf.length}`);
  return endOffset;
}

/** Returns the offset after the field whose tag is at `tagOffset`. */
export function skipField(pbf: PbfReader, tagOffset: number): number {
  pbf.pos = tagOffset;
  pbf.skip(pbf.readVarint());
  return pbf.pos;
}

/**
 * Locates the fields of the message whose length is at `lengthOffset`, and decodes none. Stops at `finalField`.
 * Without a JIT a call costs more than reading a byte, so pbf only skips the fields with a long tag, value or length.
 */
export function findFields(pbf: PbfReader, lengthOffset: number, finalField = 0): FieldOffsets {
  const bytes = pbf.buf;
  const fieldOffsets: FieldOffsets = [null, null, null, null, null, null];
  const endOffset = readEndOffset(pbf, lengthOffset);
  let offset = pbf.pos;
  while (offset < endOffset) {
    const tag = bytes[offset];
    const firstByte = bytes[offset + 1];
    const field = tag >> WIRE_TYPE_BITS;
    if (field < fieldOffsets.length) fieldOffsets[field] = offset + 1;
    if (field === finalField) break;
    if (tag & UNCOMMON_TAG_BITS || firstByte & VARINT_CONTINUATION_BIT) offset = skipField(pbf, offset);
    else offset += tag & LENGTH_DELIMITED_WIRE_TYPE ? 2 + firstByte : 2;
  }
  return fieldOffsets;
}
