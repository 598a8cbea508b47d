const TIME_SLICE_MS = 20;

/** Splits long work on the JavaScript thread, so that touches and marker movement continue during it. */
export interface TimeSlicer {
  isSliceOver(): boolean;
  yieldToUi(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceEndMs = performance.now() + TIME_SLICE_MS;
  return {
    isSliceOver: () => performance.now() >= sliceEndMs,
    async yieldToUi() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEndMs = performance.now() + TIME_SLICE_MS;
    },
  };
}
