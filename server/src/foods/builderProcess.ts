// The child process that builds a catalogue, so that the server keeps answering meanwhile.
// A build's second thread starts here too.
import { parentPort, workerData } from 'node:worker_threads';
import { messageOf } from './errorMessage';
import type { BuilderMessage, BuilderOrder } from './forkBuilder';
import { serveMerges } from './mergeThread';
import { replaceCatalogue } from './replaceCatalogue';

async function buildForServer(order: BuilderOrder): Promise<void> {
  // The channel closes however the server ends, even by kill -9.
  const leave = () => process.exit(1);
  process.on('disconnect', leave);
  if (!process.connected) leave();

  const send = (message: BuilderMessage) => process.send?.(message, () => {});
  const report = (line: string) => send({ line });
  try {
    await replaceCatalogue({ ...order, report }, (skipped) => send({ skipped }));
  } catch (error) {
    report(messageOf(error));
    process.exitCode = 1;
  }
  process.off('disconnect', leave);
}

if (parentPort) serveMerges(parentPort, workerData);
else await buildForServer(JSON.parse(process.argv[2] ?? ''));
