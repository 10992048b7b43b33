/** Props for every view that scrolls a screen's body. */
export const SCROLLING = { keyboardShouldPersistTaps: 'handled' } as const;
