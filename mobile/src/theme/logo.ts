/** The mark on a 48 square: a heart with a rising pulse. The app's icons are drawn from it too. */
export const LOGO = {
  heart:
    'M24 38.5C15.5 32.6 9 26.9 9 19.4 9 14.7 12.5 11 17 11c2.9 0 5.5 1.5 7 4 1.5-2.5 4.1-4 7-4 4.5 0 8 3.7 8 8.4 0 7.5-6.5 13.2-15 19.1Z',
  pulse: 'M15.5 26.5l5.5-5 4 4 7-7m-4.5-.5h5v5',
  pulseWidth: 2.6,
};
