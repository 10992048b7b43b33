import { darkPalette, lightPalette, washOf } from '../palettes';

const HUES = ['accent', 'second', 'good', 'warn', 'bad'] as const;

const channels = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** A colour, perhaps translucent, as seen on an opaque ground. */
function luminance(color, ground = color) {
  const [, , , alpha = 1] = channels(color);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channels(color)[index] * alpha + channels(ground)[index] * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const ratio = (one, other) => (Math.max(one, other) + 0.05) / (Math.min(one, other) + 0.05);

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s text reads at 4.5:1 wherever it is put', (_name, palette) => {
  const weak = [];
  function check(tone, name, ground) {
    if (ratio(luminance(palette[tone]), ground) < 4.5) weak.push(`${tone} on ${name}`);
  }
  for (const ground of ['page', 'card', 'inset']) {
    for (const tone of ['text', 'muted', 'faint', ...HUES]) {
      check(tone, ground, luminance(palette[ground]));
    }
    for (const hue of ground === 'inset' ? [] : HUES) {
      const wash = luminance(washOf(palette, hue), palette[ground]);
      for (const tone of ['text', 'muted', hue]) check(tone, `${hue} wash on ${ground}`, wash);
    }
  }
  for (const fill of ['solid', 'heroEnd', 'badFill', 'text']) {
    check('onSolid', fill, luminance(palette[fill]));
  }
  expect(weak).toEqual([]);
});
