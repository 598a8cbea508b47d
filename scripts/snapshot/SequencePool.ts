import { hashWords } from '../../src/services/vehicles/snapshot/format';
import { IntegerList } from './IntegerList';

const INITIAL_SLOT_COUNT = 256;
const EMPTY_SLOT = -1;

/** Numbers distinct sequences of integers in order of arrival, and stores each once: a hash set in typed arrays. */
export class SequencePool<Values extends Uint8Array | Uint32Array> {
  readonly items: IntegerList<Values>;
  /** Sequence `i` spans `items` from `offsets[i]` to `offsets[i + 1]`. */
  readonly offsets = new IntegerList(Uint32Array);
  private readonly hashes = new IntegerList(Uint32Array);
  /** Sequence indices by hash, with linear probing; at most half full. */
  private slots = new Int32Array(INITIAL_SLOT_COUNT).fill(EMPTY_SLOT);

  constructor(ArrayType: new (length: number) => Values) {
    this.items = new IntegerList(ArrayType);
    this.offsets.push(0);
  }

  get size(): number {
    return this.hashes.length;
  }

  findSequence(sequence: ArrayLike<number>): number | undefined {
    const sequenceIndex = this.slots[this.findSlot(sequence, hashWords(sequence))];
    return sequenceIndex === EMPTY_SLOT ? undefined : sequenceIndex;
  }

  /** Returns the index of `sequence`, which is stored unless it is known. */
  addSequence(sequence: ArrayLike<number>): number {
    const hash = hashWords(sequence);
    const slotIndex = this.findSlot(sequence, hash);
    if (this.slots[slotIndex] !== EMPTY_SLOT) return this.slots[slotIndex];
    this.slots[slotIndex] = this.size;
    for (let index = 0; index < sequence.length; index++) this.items.push(sequence[index]);
    this.offsets.push(this.items.length);
    this.hashes.push(hash);
    if (2 * this.size > this.slots.length) this.growSlots();
    return this.size - 1;
  }

  /** One field of each tuple, in a pool whose sequences all have the same length. */
  getColumn(columnIndex: number): Uint32Array {
    return this.offsets.values.slice(0, this.size).map((offset) => this.items.values[offset + columnIndex]);
  }

  /** The slot that holds `sequence`, or the empty one where it belongs. */
  private findSlot(sequence: ArrayLike<number>, hash: number): number {
    const mask = this.slots.length - 1;
    for (let slotIndex = hash & mask; ; slotIndex = (slotIndex + 1) & mask) {
      const sequenceIndex = this.slots[slotIndex];
      if (sequenceIndex === EMPTY_SLOT) return slotIndex;
      if (this.hashes.values[sequenceIndex] === hash && this.isStoredAt(sequenceIndex, sequence)) return slotIndex;
    }
  }

  private isStoredAt(sequenceIndex: number, sequence: ArrayLike<number>): boolean {
    const { values } = this.items;
    const offset = this.offsets.values[sequenceIndex];
    if (this.offsets.values[sequenceIndex + 1] - offset !== sequence.length) return false;
    for (let index = 0; index < sequence.length; index++) {
      if (values[offset + index] !== sequence[index]) return false;
    }
    return true;
  }

  private growSlots(): void {
    this.slots = new Int32Array(2 * this.slots.length).fill(EMPTY_SLOT);
    const mask = this.slots.length - 1;
    for (let sequenceIndex = 0; sequenceIndex < this.size; sequenceIndex++) {
      let slotIndex = this.hashes.values[sequenceIndex] & mask;
      while (this.slots[slotIndex] !== EMPTY_SLOT) slotIndex = (slotIndex + 1) & mask;
      this.slots[slotIndex] = sequenceIndex;
    }
  }
}
