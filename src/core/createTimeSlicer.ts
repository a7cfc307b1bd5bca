const TIME_SLICE_MS = 12;

export interface TimeSlicer {
  /** Call between the steps of a long job. Lets touches and frames run once per time slice. */
  yieldWhenDue(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartTime = performance.now();

  return {
    async yieldWhenDue() {
      if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    },
  };
}
