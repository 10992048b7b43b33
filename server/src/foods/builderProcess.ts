// The child process that builds a catalogue, so that the server keeps answering meanwhile.
import { messageOf } from './errorMessage';
import type { BuilderMessage, BuilderOrder } from './forkBuilder';
import { replaceCatalogue } from './replaceCatalogue';

const order: BuilderOrder = JSON.parse(process.argv[2] ?? '');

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
