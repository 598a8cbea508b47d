import { PbfReader } from 'pbf';
import { readEntity, readHeaderTimestamp } from './readMessages';
import { listUpdateOffsets, readStopTimeUpdate } from './readStopTimeUpdate';
import type { FeedReader } from './types';

const FEED_MESSAGE = { header: 1, entity: 2 };
const ZERO_BYTE = 0x30;

/** The offset of the next value of the FeedMessage's `expectedField`; null when there is none. */
function seekField(pbf: PbfReader, expectedField: number): number | null {
  for (let field = pbf.nextField(); field; field = pbf.nextField()) {
    if (field === expectedField) return pbf.pos;
  }
  if (pbf.pos !== pbf.length) throw new RangeError(`FeedMessage ends at byte ${pbf.pos} of ${pbf.length}`);
  return null;
}

export function createFeedReader(bytes: Uint8Array): FeedReader {
  const entityCursor = new PbfReader(bytes);
  const pbf = new PbfReader(bytes);
  return {
    readTimestamp() {
      const headerOffset = seekField(new PbfReader(bytes), FEED_MESSAGE.header);
      if (headerOffset === null) throw new Error('FeedMessage has no header');
      return readHeaderTimestamp(pbf, headerOffset);
    },
    readNextEntity() {
      const entityOffset = seekField(entityCursor, FEED_MESSAGE.entity);
      return entityOffset === null ? null : readEntity(pbf, entityOffset);
    },
    listUpdateOffsets: (tripUpdate) => listUpdateOffsets(pbf, tripUpdate.lengthOffset),
    readStopTimeUpdate: (updateOffset) => readStopTimeUpdate(pbf, updateOffset),
    readString(offset) {
      if (offset === null) return '';
      pbf.pos = offset;
      return pbf.readString();
    },
    readDigits(offset) {
      if (offset === null) return -1;
      let number = 0;
      for (let index = offset + 1, endIndex = index + bytes[offset]; index < endIndex; index++) {
        const digit = bytes[index] - ZERO_BYTE;
        if (digit <= 9) number = number * 10 + digit;
      }
      return number;
    },
  };
}
