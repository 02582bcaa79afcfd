import pLimit from 'p-limit';

// Routing and hashing run on Node's four worker threads. One is kept free, or compressing an answer
// and reading a file would wait behind them.
const onWorkerThread = pLimit(3);

/** A queue for one kind of heavy work. It takes two threads at most, so it can't stall the others. */
export function heavyWorkQueue() {
  const inTurn = pLimit(2);
  return <T>(work: () => Promise<T> | T): Promise<T> => inTurn(() => onWorkerThread(work));
}
