import { on } from 'node:events';
import { Worker, type MessagePort } from 'node:worker_threads';
import { mergedBatches, type MergedBatch, type MergeOrder } from './build/mergedBatches';
import { PackWords } from './build/packWords';
import { messageOf } from './errorMessage';
import { BUILDER_ENTRY } from './forkBuilder';

/** Bounds the memory that merged products take while they wait. */
const BATCHES_AHEAD = 4;

// A thread does not inherit the loader that runs TypeScript sources.
const loaderOf = ({ href }: URL) =>
  href.endsWith('.ts')
    ? `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(href)})))`
    : `import(${JSON.stringify(href)})`;

/** `mergedBatches` in a second thread, which merges the next ones while this one is written. */
export async function* mergedInThread(order: MergeOrder): AsyncGenerator<MergedBatch> {
  const thread = new Worker(loaderOf(BUILDER_ENTRY), { eval: true, workerData: order });
  try {
    for (let asked = 0; asked < BATCHES_AHEAD; asked++) thread.postMessage('next');
    for await (const [batch] of on(thread, 'message')) {
      if (!batch) return;
      thread.postMessage('next');
      yield batch;
    }
  } finally {
    thread.postMessage('stop');
  }
}

/** The second thread's side of `mergedInThread`. */
export function serveMerges(port: MessagePort, order: MergeOrder): void {
  // An object reaches another thread without its methods.
  const packWords = Object.assign(new PackWords(), order.packWords);
  const batches = mergedBatches({ ...order, packWords });
  port.on('message', (asked) => {
    if (asked === 'stop') return port.close();
    try {
      port.postMessage(batches.next().value);
    } catch (error) {
      // SQLite's own errors would arrive without their message.
      throw new Error(messageOf(error));
    }
  });
}
