/** Props for every view that scrolls a screen's body. A keyboard scrolls only what it can focus. */
export const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;
