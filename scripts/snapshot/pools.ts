import { hashWords, type Sections } from '../../src/services/vehicles/snapshot/format';

/** Stores each distinct sequence of integers once. Sequence `i` is `values` from `offsets[i]` to `offsets[i + 1]`. */
export interface SequencePool {
  values: number[];
  offsets: number[];
  addSequence(sequence: ArrayLike<number>): number;
}

export interface StringPool {
  addString(text: string): number;
  encodeStrings(): Pick<Sections, 'stringOffsets' | 'stringBytes'>;
}

export function createSequencePool(): SequencePool {
  const values: number[] = [];
  const offsets = [0];
  const indexByHash = new Map<number, number>();

  function isStoredAt(sequenceIndex: number, sequence: ArrayLike<number>): boolean {
    const offset = offsets[sequenceIndex];
    if (offsets[sequenceIndex + 1] - offset !== sequence.length) return false;
    for (let index = 0; index < sequence.length; index++) {
      if (values[offset + index] !== sequence[index]) return false;
    }
    return true;
  }

  function addSequence(sequence: ArrayLike<number>): number {
    // Collisions are resolved by linear probing.
    let hash = hashWords(sequence) | 0;
    for (let storedIndex = indexByHash.get(hash); storedIndex !== undefined; storedIndex = indexByHash.get(++hash)) {
      if (isStoredAt(storedIndex, sequence)) return storedIndex;
    }
    const sequenceIndex = offsets.length - 1;
    for (let index = 0; index < sequence.length; index++) values.push(sequence[index]);
    offsets.push(values.length);
    indexByHash.set(hash, sequenceIndex);
    return sequenceIndex;
  }

  return { values, offsets, addSequence };
}

/** One field of each tuple in a pool whose sequences all have the same length. */
export function getPoolColumn({ values, offsets }: SequencePool, columnIndex: number): Uint32Array {
  return Uint32Array.from(offsets.slice(0, -1), (offset) => values[offset + columnIndex]);
}

/** The empty string has index 0. */
export function createStringPool(): StringPool {
  const indexByText = new Map([['', 0]]);
  return {
    addString(text) {
      const stringIndex = indexByText.get(text) ?? indexByText.size;
      indexByText.set(text, stringIndex);
      return stringIndex;
    },
    encodeStrings() {
      const textEncoder = new TextEncoder();
      const encodedTexts = Array.from(indexByText.keys(), (text) => textEncoder.encode(text));
      const stringOffsets = new Uint32Array(encodedTexts.length + 1);
      encodedTexts.forEach((bytes, index) => (stringOffsets[index + 1] = stringOffsets[index] + bytes.length));
      const stringBytes = new Uint8Array(stringOffsets[encodedTexts.length]);
      encodedTexts.forEach((bytes, index) => stringBytes.set(bytes, stringOffsets[index]));
      return { stringOffsets, stringBytes };
    },
  };
}
