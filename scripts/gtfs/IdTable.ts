import { SequencePool } from '../snapshot/SequencePool';

const MAX_ASCII_CODE = 0x7f;

/** UTF-8. For the ASCII ids that feeds have, the loop is several times faster than a call into `Buffer`. */
function encodeId(id: string): ArrayLike<number> {
  const bytes = new Array<number>(id.length);
  for (let index = 0; index < id.length; index++) {
    bytes[index] = id.charCodeAt(index);
    if (bytes[index] > MAX_ASCII_CODE) return [...Buffer.from(id)];
  }
  return bytes;
}

/** Numbers the ids of one column in order of arrival. A Map of a year's trip ids would take the heap past 1 GB. */
export class IdTable {
  private readonly pool = new SequencePool(Uint8Array);

  constructor(private readonly column: string) {}

  get size(): number {
    return this.pool.size;
  }

  addUniqueId(id: string): number {
    const expectedIndex = this.pool.size;
    if (this.addId(id) !== expectedIndex) throw new Error(`${this.column} "${id}" is defined twice`);
    return expectedIndex;
  }

  /** Returns the index of `id`, which is added unless it is known. */
  addId(id: string): number {
    return this.pool.addSequence(encodeId(id));
  }

  requireIndex(id: string): number {
    const index = this.pool.findSequence(encodeId(id));
    if (index === undefined) throw new Error(`${this.column} "${id}" is not defined`);
    return index;
  }
}
