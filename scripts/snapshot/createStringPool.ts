import type { Sections } from '../../src/services/vehicles/snapshot/format';

export interface StringPool {
  addString(text: string): number;
  encodeStrings(): Pick<Sections, 'stringOffsets' | 'stringBytes'>;
}

/** Stores each distinct string once. The empty string has index 0. */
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
