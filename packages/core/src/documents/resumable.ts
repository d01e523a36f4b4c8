import { delay } from "es-toolkit/promise/delay";

/** Short enough that the app answers a tap between two slices. */
const SLICE_MS = 40;

/** A computation that yields its completed fraction, from 0 to 1, wherever it can pause. */
export type Resumable<Result> = Generator<number, Result, void>;

interface SliceControl {
  signal: Pick<AbortSignal, "aborted">;
  /** Called between slices, and so never for a computation that fits into one. */
  onProgress?: (progress: number) => void;
}

/** Reports the progress of `resumable` as the range from `start` to `end` of a larger computation. */
export function* scaleProgress<Result>(
  resumable: Resumable<Result>,
  start: number,
  end: number,
): Resumable<Result> {
  let step = resumable.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = resumable.next();
  }
  yield end;
  return step.value;
}

/** Like `Array.map`, with a pause after each item. */
export function* mapResumably<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
): Resumable<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convertItem(item, results.length));
    yield results.length / items.length;
  }
  return results;
}

/** Runs `resumables` in order, each with an equal share of the progress. */
export function* chainResumables<Result>(
  resumables: readonly Resumable<Result>[],
): Resumable<Result[]> {
  const count = resumables.length;
  const results: Result[] = [];
  for (const [index, resumable] of resumables.entries()) {
    results.push(
      yield* scaleProgress(resumable, index / count, (index + 1) / count),
    );
  }
  return results;
}

/** Blocks the calling thread. */
export function runToCompletion<Result>(resumable: Resumable<Result>): Result {
  let step = resumable.next();
  while (!step.done) step = resumable.next();
  return step.value;
}

/** Returns to the event loop before each slice. Resolves to null when the `signal` of `control` aborts. */
export function runInSlices<Result>(
  resumable: Resumable<Result>,
): Promise<Result>;
export function runInSlices<Result>(
  resumable: Resumable<Result>,
  control: SliceControl,
): Promise<Result | null>;
export async function runInSlices<Result>(
  resumable: Resumable<Result>,
  control?: SliceControl,
): Promise<Result | null> {
  while (true) {
    await delay(0);
    if (control?.signal.aborted) return null;

    const endTimeMs = Date.now() + SLICE_MS;
    let step = resumable.next();
    while (!step.done && Date.now() < endTimeMs) step = resumable.next();
    if (step.done) return step.value;
    control?.onProgress?.(step.value);
  }
}
