// The child process that builds a catalogue, so that the server keeps answering meanwhile.
import { messageOf } from './errorMessage';
import { replaceCatalogue } from './replaceCatalogue';

const [folder = '', ...sources] = process.argv.slice(2);

// The channel closes however the server ends, even by kill -9.
const leave = () => process.exit(1);
process.on('disconnect', leave);
if (!process.connected) leave();

const report = (line: string) => process.send?.(line, () => {});
try {
  await replaceCatalogue({ folder, sources, report });
} catch (error) {
  report(messageOf(error));
  process.exitCode = 1;
}
process.off('disconnect', leave);
