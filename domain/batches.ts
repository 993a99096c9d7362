/** Receives the part of the work that is done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Small enough that one batch of any table stays under SQLite's 32,766 parameters. */
const BATCH_SIZE = 200;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Lets the app draw and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` with consecutive slices of `items`, and yields to the event loop before each. */
export async function runInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoBatches(items);
  for (const [index, batch] of batches.entries()) {
    onProgress?.(index / batches.length);
    await yieldToEventLoop();
    processBatch(batch);
  }
  onProgress?.(1);
}

/** Returns a listener for one step, which covers `start` to `end` of the work that `onProgress` follows. */
export function scaleProgress(onProgress: ProgressListener | undefined, start: number, end: number): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
