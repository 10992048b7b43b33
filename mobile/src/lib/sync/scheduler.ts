import type { Ports } from './ports';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

// Jitter keeps every phone from returning at once after an outage.
const pauseAfter = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);

/**
 * Runs `attempt` one at a time: again after a growing pause for as long as it fails, and after
 * `periodMs` once it succeeds. In the background it rests until the next request.
 */
export function createScheduler(ports: Ports, attempt: () => Promise<boolean>, periodMs?: number) {
  let running = Promise.resolve(true);
  let next: Promise<boolean> | null = null;
  let failures = 0;
  let callOffTimer = () => {};
  let stopped = false;

  async function run() {
    next = null;
    callOffTimer();
    if (stopped) return false;
    const succeeded = await attempt();
    failures = succeeded ? 0 : failures + 1;
    const pause = succeeded ? periodMs : pauseAfter(failures);
    if (pause !== undefined && !stopped) {
      callOffTimer = ports.after(pause, () => ports.isInBackground() || request());
    }
    return succeeded;
  }

  /** Resolves after an attempt that began no earlier than this call. */
  const request = () => (next ??= running = running.then(run));

  return {
    request,
    stop() {
      stopped = true;
      callOffTimer();
    },
  };
}

export type Scheduler = ReturnType<typeof createScheduler>;
