/** A pseudo-random integer from 0 to `bound - 1` that depends on `seed` alone (FNV-1a). */
export function getSeededInteger(seed: string, bound: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  // The lowest bits of FNV-1a are poorly mixed.
  return (hash >>> 8) % bound;
}

export function pickSeededItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[getSeededInteger(seed, items.length)];
}
