// Runs the seeds FIRST to LAST and prints the outcome as JSON: tsx worker.ts FIRST LAST
import { simulate } from './run';
import { startSimulatedServer } from './server';

// Tracing each simulated failure through source maps takes a tenth of the time.
Error.stackTraceLimit = 0;

const [first, last] = process.argv.slice(2).map(Number);
const server = await startSimulatedServer();
const outcome = { tally: {}, failures: [] };
for (let seed = first; seed <= last; seed++) {
  await simulate(server, seed, outcome.tally).catch(({ message }) =>
    outcome.failures.push(message),
  );
}
await server.close();
console.log(JSON.stringify(outcome));
