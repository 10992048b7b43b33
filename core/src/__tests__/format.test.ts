import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCount, formatNumber, formatQuantity } from '../format';

it.each([
  [300, 1, '300'],
  [138.6, 1, '138.6'],
  [0.1 + 0.2, 1, '0.3'],
  [1234567.891, 3, '1,234,567.891'],
  [1.005, 2, '1.01'],
  [999.96, 1, '1,000'],
  [-1250.25, 1, '-1,250.3'],
  [-0.01, 1, '0'],
  [1e-9, 2, '0'],
])('shows %d to %d places as %s', (value, decimals, text) => {
  expect(formatNumber(value, decimals)).toBe(text);
});

it('agrees with Intl', () => {
  const intl = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
  fc.assert(
    fc.property(fc.nat(), (thousandths) => {
      expect(formatNumber(thousandths / 1000)).toBe(intl.format(thousandths / 1000));
    }),
    { seed: 7 },
  );
});

it('shows an unknown value as a dash, never as 0', () => {
  expect(formatQuantity(null, 'g')).toBe('–');
  expect(formatQuantity(0, 'g')).toBe('0 g');
});

it('counts things', () => {
  expect(formatCount(1, 'food')).toBe('1 food');
  expect(formatCount(1200, 'entry', 'entries')).toBe('1,200 entries');
});
