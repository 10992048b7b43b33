import { once } from 'node:events';
import { setImmediate as handlePendingEvents } from 'node:timers/promises';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { mergeProducts, readRows, type Job } from './build/jobs';
import { messageOf } from './errorMessage';
import { BUILDER_ENTRY } from './forkBuilder';

const JOBS: Job<never, unknown>[] = [readRows, mergeProducts];
/** Several seconds of work, and about 50 MB while it waits. */
const BATCHES_AHEAD = 200;
const NO_MORE = -1;

interface Errand {
  job: number;
  order: never;
  port: MessagePort;
  /** One shared number: how many more batches the thread may send. */
  room: Int32Array;
}

// A thread does not inherit the loader that runs TypeScript sources.
const loaderOf = ({ href }: URL) =>
  href.endsWith('.ts')
    ? `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(href)})))`
    : `import(${JSON.stringify(href)})`;

/** For a job that is over sooner than a thread starts. */
export async function* inThisThread<Order, Batch>(job: Job<Order, Batch>, order: Order) {
  const batches: Batch[] = [];
  await job(order, (batch) => batches.push(batch));
  yield* batches;
}

/** Starts at once, and makes the next batches while the caller does other work. */
export function inSecondThread<Order, Batch>(job: Job<Order, Batch>, order: Order) {
  const { port1: inbox, port2: port } = new MessageChannel();
  const room = new Int32Array(new SharedArrayBuffer(4)).fill(BATCHES_AHEAD);
  const workerData = { job: JOBS.indexOf(job), order, port, room };
  // A job's errors come as messages. A thread that dies outright ends the process.
  new Worker(loaderOf(BUILDER_ENTRY), { eval: true, workerData, transferList: [port] }).unref();
  return received<Batch>(inbox, room);
}

async function* received<Batch>(inbox: MessagePort, room: Int32Array) {
  try {
    for (;;) {
      const [batch] = await once(inbox, 'message');
      if (!batch) return;
      if (batch instanceof Error) throw batch;
      Atomics.add(room, 0, 1);
      Atomics.notify(room, 0);
      yield batch as Batch;
      // Lets a builder notice that its server has gone.
      await handlePendingEvents();
    }
  } finally {
    Atomics.store(room, 0, NO_MORE);
    Atomics.notify(room, 0);
  }
}

/** The second thread's side of `inSecondThread`. */
export async function runErrand({ job, order, port, room }: Errand): Promise<void> {
  try {
    await JOBS[job]?.(order, (batch) => {
      while (Atomics.wait(room, 0, 0) === 'ok');
      if (Atomics.sub(room, 0, 1) < 0) throw new Error('No more batches are wanted');
      port.postMessage(batch);
    });
    port.postMessage(undefined);
  } catch (error) {
    // SQLite's own errors would arrive without their message.
    port.postMessage(new Error(messageOf(error)));
  }
}
