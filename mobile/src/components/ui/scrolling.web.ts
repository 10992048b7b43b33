// In a browser, a keyboard can scroll only what it can focus.
export const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 } as const;
