/**
 * Holds every timer of one of these lengths until `endWaits()` is called. A toast then stays, and no
 * search counts as slow, however slow the machine is. It can be sent to a page.
 */
export function holdWaits(lengths) {
  const { setTimeout: start, clearTimeout: cancel } = globalThis;
  const held = new Map();
  globalThis.setTimeout = (task, length, ...given) => {
    if (!lengths.includes(length)) return start(task, length, ...given);
    const timer = start(() => {});
    held.set(timer, task);
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    held.delete(timer);
    cancel(timer);
  };
  globalThis.endWaits = () => {
    for (const [timer, task] of [...held]) if (held.delete(timer)) task();
  };
}
