import { afterTypingPause } from '../typingPause';

test('on a slow link two calls travel at once, and the latest text goes next', async () => {
  jest.useFakeTimers();
  const sent = {};
  let latest;
  async function typeTo(text) {
    latest?.abort();
    latest = new AbortController();
    const send = (signal) => new Promise((answer) => (sent[text] = { signal, answer }));
    afterTypingPause(latest.signal, send).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(150);
  }
  for (const text of ['r', 'ri', 'ric', 'rice']) await typeTo(text);
  expect(Object.keys(sent)).toEqual(['r', 'ri']);

  sent.r.answer();
  await jest.advanceTimersByTimeAsync(600);
  expect(Object.keys(sent)).toEqual(['r', 'ri', 'rice']);
  expect(sent.ri.signal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1000);
  expect([sent.ri.signal.aborted, sent.rice.signal.aborted]).toEqual([true, false]);
});
