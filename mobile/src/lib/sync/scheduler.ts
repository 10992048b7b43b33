import type { Ports } from './ports';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Runs `attempt` one at a time, and again after a growing pause for as long as it fails. */
export function createScheduler(after: Ports['after'], attempt: () => Promise<boolean>) {
  let running = Promise.resolve(true);
  let next: Promise<boolean> | null = null;
  let failures = 0;
  let callOffRetry = () => {};
  let stopped = false;

  async function run() {
    next = null;
    callOffRetry();
    if (stopped) return false;
    const succeeded = await attempt();
    failures = succeeded ? 0 : failures + 1;
    if (!succeeded && !stopped) {
      const pause = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      // Jitter keeps every phone from returning at once after an outage.
      callOffRetry = after(pause * (0.75 + Math.random() / 4), request);
    }
    return succeeded;
  }

  /** Resolves after an attempt that began no earlier than this call. */
  const request = () => (next ??= running = running.then(run));

  return {
    request,
    stop() {
      stopped = true;
      callOffRetry();
    },
  };
}
