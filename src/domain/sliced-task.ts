/** A computation that yields wherever it may be paused. */
export type SlicedTask<Result> = Generator<void, Result, void>;

const SLICE_MILLISECONDS = 24;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task`, returning to the event loop between slices. Resolves to null once `signal` aborts. */
export async function runSlicedTask<Result>(
  task: SlicedTask<Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_MILLISECONDS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadline);
    await yieldToEventLoop();
  }
  return null;
}
