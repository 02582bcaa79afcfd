/** Short enough to leave most of a frame to whatever the traveller is doing. */
const SLICE_MS = 4;

const nextTask = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** Runs a search from core between frames. Gives undefined once `signal` has cancelled it. */
export async function runInSlices<T>(
  search: Iterator<unknown, T>,
  signal?: AbortSignal,
  sliceMs = SLICE_MS,
): Promise<T | undefined> {
  while (!signal?.aborted) {
    const sliceEnd = performance.now() + sliceMs;
    do {
      const step = search.next();
      if (step.done) {
        return step.value;
      }
    } while (performance.now() < sliceEnd);
    await nextTask();
  }
  return undefined;
}
