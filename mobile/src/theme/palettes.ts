/** Every tone reads at 4.5:1 on the page, on a card, on inset fill and on its own wash. */
export const lightPalette = {
  page: '#F3F6FA',
  card: '#FFFFFF',
  inset: '#E8EEF7',
  outline: '#D5DEEA',
  /** The accent as a fill. As text or an icon, use `accent`. */
  solid: '#2563EB',
  /** Where the hero's gradient ends; it starts at `solid`. */
  heroEnd: '#0B7C99',
  scrim: '#10182880',
  shade: '#101828',

  text: '#101828',
  muted: '#475467',
  faint: '#5B687B',
  accent: '#1D4ED8',
  second: '#0C6A84',
  good: '#166534',
  warn: '#92400E',
  bad: '#B91C1C',
  onSolid: '#FFFFFF',

  // Brighter fills for bars, rings and stripes, which carry no text.
  secondFill: '#06B6D4',
  goodFill: '#16A34A',
  warnFill: '#D97706',
  badFill: '#DC2626',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  page: '#080D18',
  card: '#111827',
  inset: '#172033',
  outline: '#26334A',
  solid: '#22D3EE',
  heroEnd: '#A3E635',
  scrim: '#000000AD',
  shade: '#000000',

  text: '#F8FAFC',
  muted: '#A7B3C7',
  faint: '#8D9BB3',
  accent: '#22D3EE',
  second: '#A3E635',
  good: '#4ADE80',
  warn: '#FBBF24',
  bad: '#FB7185',
  onSolid: '#06131A',

  secondFill: '#A3E635',
  goodFill: '#4ADE80',
  warnFill: '#FBBF24',
  badFill: '#FB7185',
};

/** The colours that mark a subject or a state. */
export type Hue = 'accent' | 'second' | 'good' | 'warn' | 'bad';

/** The colours of text and icons. */
export type Tone = Hue | 'text' | 'muted' | 'faint' | 'onSolid';

export const fillOf = (palette: Palette, hue: Hue) =>
  hue === 'accent' ? palette.solid : palette[`${hue}Fill`];

export const withOpacity = (color: string, opacity: number) =>
  color + (256 + Math.round(opacity * 255)).toString(16).slice(1);

export const washOf = (palette: Palette, hue: Hue = 'accent') =>
  withOpacity(fillOf(palette, hue), 0.12);
