/** How long the app waits before it changes a screen unasked. */
export const WAITS_MS = {
  toast: 3500,
  /** For one with a failure, or with an action such as Undo. */
  toastToActOn: 7000,
  gameNews: 5000,
  /** A spinner sooner than this would flicker on every keystroke. */
  slowSearch: 450,
  slowPull: 700,
  /** After this long with no read, the code is most likely too close to be in focus. */
  slowScan: 4000,
};
