const PAUSE_MS = 120;
// A call that finds no idle connection pays a round trip for a new one. So only a few are sent at
// once, and one that is superseded may still finish, since aborting it closes its connection.
const MOST_AT_ONCE = 2;
const TIME_TO_FINISH_MS = 1500;

const onTheirWay = new Set<Promise<unknown>>();

/** Makes a call once the typing pauses, unless it is `superseded` before its turn comes. */
export async function afterTypingPause<Answer>(
  superseded: AbortSignal,
  send: (signal: AbortSignal) => Promise<Answer>,
) {
  await new Promise((resume) => setTimeout(resume, PAUSE_MS));
  while (onTheirWay.size >= MOST_AT_ONCE) await Promise.race(onTheirWay);
  if (superseded.aborted) throw new Error('The text has changed.');

  const call = new AbortController();
  superseded.addEventListener('abort', () => setTimeout(() => call.abort(), TIME_TO_FINISH_MS));
  const answer = send(call.signal);
  const ended: Promise<unknown> = answer.catch(() => null).then(() => onTheirWay.delete(ended));
  onTheirWay.add(ended);
  return answer;
}
