/**
 * Work that pauses after about a millisecond of a phone's time. Call `next()` until it is done, in
 * as many slices as suit, and cancel it by dropping it. The result never depends on the slicing.
 */
export type Search<T> = Generator<void, T, void>;

/** Runs a search to its end in one go. */
export function finish<T>(search: Search<T>): T {
  let step = search.next();
  while (!step.done) {
    step = search.next();
  }
  return step.value;
}
