const PAUSE_MS = 120;
/** Aborting a call closes its connection, and the next call pays a round trip for a new one. */
const TIME_TO_FINISH_MS = 500;

/**
 * Waits for a pause in the typing, and gives the signal for the call that follows. A call that is
 * `superseded` by then is never sent. One that is on its way gets a moment to finish first.
 */
export async function afterTypingPause(superseded: AbortSignal) {
  await new Promise((resume) => setTimeout(resume, PAUSE_MS));
  if (superseded.aborted) return superseded;
  const call = new AbortController();
  superseded.addEventListener('abort', () => setTimeout(() => call.abort(), TIME_TO_FINISH_MS));
  return call.signal;
}
