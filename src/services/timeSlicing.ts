/** Half of the 50 ms from which a pause is noticeable, since the last item of a slice can overrun it. */
const TIME_SLICE_MS = 25;

/** Splits long work on the JavaScript thread, so that touches and marker movement continue during it. */
export interface TimeSlicer {
  isSliceOver(): boolean;
  yieldToUi(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceEndMs = Date.now() + TIME_SLICE_MS;
  return {
    isSliceOver: () => Date.now() >= sliceEndMs,
    async yieldToUi() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndMs = Date.now() + TIME_SLICE_MS;
    },
  };
}

/** Like `items.map(transform)`, in time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const timeSlicer = createTimeSlicer();
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (timeSlicer.isSliceOver()) await timeSlicer.yieldToUi();
  }
  return results;
}
