import type { ApiResult } from './client';

const POLL_MS = 3000;
/** Five minutes: longer than any deck takes to build. */
const MAX_POLLS = 100;

const pause = () => new Promise<void>(resolve => setTimeout(resolve, POLL_MS));

interface Content<T> {
  data: T;
  etag: string;
  /** False while the backend is still fetching something better. */
  final: boolean;
}

/** Asks until the backend calls its content final. False when it never got that far. */
export async function followContent<T>(
  ask: () => Promise<ApiResult<T>>,
  signal: AbortSignal,
  onContent: (content: Content<T>) => void,
): Promise<boolean> {
  for (let poll = 0; poll < MAX_POLLS; poll++) {
    const answer = await ask();
    if (answer.error || signal.aborted) {
      return false;
    }
    const final = !/^(building|refreshing)$/.test(String(answer.headers['x-deck-state']));
    onContent({ data: answer.data, etag: String(answer.headers.etag), final });
    if (final) {
      return true;
    }
    await pause();
  }
  return false;
}
