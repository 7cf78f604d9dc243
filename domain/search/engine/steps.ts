/** Work that can be paused. Each step yields about how many elements it processed. */
export type Steps<Result> = Generator<number, Result>;

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

const BATCH_SIZE = 1024;

/** Calls `processRange` on consecutive ranges of `count` elements, one range a step. */
export function* processInBatches(
  count: number,
  processRange: (start: number, end: number) => void,
): Steps<void> {
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, count);
    processRange(start, end);
    yield end - start;
  }
}
