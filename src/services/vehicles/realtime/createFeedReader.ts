import { PbfReader } from 'pbf';
import { readEntity, readHeaderTimestamp } from './readMessages';
import { listUpdateOffsets, readStopTimeUpdate } from './readStopTimeUpdate';
import type { FeedReader } from './types';

const FEED_MESSAGE = { header: 1, entity: 2 };

/** Moves `pbf` to the next value of the FeedMessage's `expectedField`; false when there is none. */
function seekField(pbf: PbfReader, expectedField: number): boolean {
  for (let field = pbf.nextField(); field; field = pbf.nextField()) {
    if (field === expectedField) return true;
  }
  if (pbf.pos !== pbf.length) throw new RangeError(`FeedMessage ends at byte ${pbf.pos} of ${pbf.length}`);
  return false;
}

export function createFeedReader(bytes: Uint8Array): FeedReader {
  const entityPbf = new PbfReader(bytes);
  const randomAccessPbf = new PbfReader(bytes);
  return {
    readTimestamp() {
      const headerPbf = new PbfReader(bytes);
      if (!seekField(headerPbf, FEED_MESSAGE.header)) throw new Error('FeedMessage has no header');
      return readHeaderTimestamp(headerPbf);
    },
    readNextEntity: () => (seekField(entityPbf, FEED_MESSAGE.entity) ? readEntity(entityPbf) : null),
    listUpdateOffsets: (tripUpdate) => listUpdateOffsets(randomAccessPbf, tripUpdate),
    readStopTimeUpdate: (updateOffset) => readStopTimeUpdate(randomAccessPbf, updateOffset),
    readString(offset) {
      if (offset === null) return '';
      randomAccessPbf.pos = offset;
      return randomAccessPbf.readString();
    },
  };
}
