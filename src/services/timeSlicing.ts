/** Short, because the last slice of one call and the first of the next can run in one task. */
const MAP_SLICE_MS = 10;

/** Splits long work on the JavaScript thread, so that touches and marker movement continue during it. */
export interface TimeSlicer {
  isSliceOver(): boolean;
  yieldToUi(): Promise<void>;
}

export function createTimeSlicer(sliceMs: number): TimeSlicer {
  let sliceEndMs = Date.now() + sliceMs;
  return {
    isSliceOver: () => Date.now() >= sliceEndMs,
    async yieldToUi() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndMs = Date.now() + sliceMs;
    },
  };
}

/** Like `items.map(transform)`, in time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const timeSlicer = createTimeSlicer(MAP_SLICE_MS);
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  return results;
}
