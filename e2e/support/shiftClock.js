/**
 * Puts `Date` this far from the real time, and leaves timers and the times of touches alone. It
 * refers to nothing outside itself, so that it can be sent to a page.
 * @param {number} milliseconds
 */
export function shiftClock(milliseconds) {
  const RealDate = /** @type {DateConstructor} */ (Date.prototype.constructor);
  const now = () => RealDate.now() + milliseconds;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, made) =>
      Reflect.construct(RealDate, given.length ? given : [now()], made),
    get: (_, name) => (name === 'now' ? now : Reflect.get(RealDate, name)),
  });
}
