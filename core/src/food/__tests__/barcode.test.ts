import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkDigit, isSameItem, printedBarcode, readBarcode } from '../barcode';

const product = (...keys) => ({ kind: 'product', keys });
const seeded = { seed: 4, numRuns: 2000 };
const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
const validCodes = fc
  .oneof(digits(7), digits(11), digits(12), digits(13))
  .filter((body) => Number(body) > 0)
  .map((body) => body + checkDigit(body));

describe('readBarcode', () => {
  it.each([
    ['049000006346'],
    ['0049000006346'],
    ['00049000006346'],
    ['49000006346'],
    ['0 49000 00634 6'],
    [' 0-49000-00634-6\n'],
    ['０４９０００００６３４６'],
    ['04963406'],
    ['04963406', 'upc_e'],
    ['0049000006346', 'upc_e'],
    ['049000006346', 'ean13'],
    ['049000006346', 'upc_a'],
  ])('gives one key for %j of type %s', (text, type) => {
    expect(readBarcode(text, type)).toEqual(product('00049000006346'));
  });

  it.each([
    ['07838604', '078000003864'],
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands UPC-E %s to %s', (short, long) => {
    expect(readBarcode(short, 'upc_e')).toEqual(product(`00${long}`));
  });

  it('lets the type decide between UPC-E and EAN-8, and offers both without one', () => {
    expect(readBarcode('01234565', 'ean8')).toEqual(product('00000001234565'));
    expect(readBarcode('01234565')).toEqual(product('00012345000065', '00000001234565'));
  });

  it('tells a wrong check digit from text that is no code', () => {
    expect(readBarcode('4311501062448').kind).toBe('wrongCheckDigit');
    for (const text of [
      '',
      '1234',
      '4900000635',
      'oreo',
      '1'.repeat(15),
      '00000000',
      '1e10000000',
    ]) {
      expect(readBarcode(text).kind).toBe('invalid');
    }
  });

  it('knows a shop label in every spelling, but lets an EAN-8 start with 2', () => {
    for (const text of ['2406024003177', '02406024003177', '212345678909', '0212345678909']) {
      expect(readBarcode(text).kind).toBe('shopLabel');
    }
    expect(readBarcode('20123451')).toEqual(product('00000020123451'));
  });

  it('reads a key and its printed form back as the same key', () => {
    fc.assert(
      fc.property(validCodes, (code) => {
        const { kind, keys } = readBarcode(code);
        for (const key of keys) {
          expect(readBarcode(key)).toEqual({ kind, keys: [key] });
          expect(readBarcode(printedBarcode(key))).toEqual({ kind, keys: [key] });
        }
      }),
      seeded,
    );
  });

  it('catches any one wrong digit', () => {
    fc.assert(
      fc.property(digits(12), fc.nat(12), fc.integer({ min: 1, max: 9 }), (body, at, by) => {
        const code = [...(body + checkDigit(body))];
        code[at] = String((Number(code[at]) + by) % 10);
        expect(readBarcode(code.join(''))).not.toHaveProperty('keys');
      }),
      seeded,
    );
  });

  it('gives 14-digit keys or none, whatever the text', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9 -]{0,18}$/));
    fc.assert(
      fc.property(texts, fc.constantFrom(undefined, 'upc_e', 'ean8', 'qr'), (text, type) => {
        for (const key of readBarcode(text, type).keys ?? []) expect(key).toMatch(/^\d{14}$/);
      }),
      seeded,
    );
  });
});

it.each([
  ['00049000006346', '049000006346'],
  ['03017620422003', '3017620422003'],
  ['00000050487066', '50487066'],
])('prints %s as %s', (key, printed) => {
  expect(printedBarcode(key)).toBe(printed);
});

it("knows a shop's item at another price, and no other item or product by part of its code", () => {
  const label = (digits: string) => digits + checkDigit(digits);
  expect(isSameItem('2406024003177', label('240602401250'))).toBe(true);
  expect(isSameItem(label('21234500399'), label('21234571250'))).toBe(true);
  expect(isSameItem('2406024003177', label('240602500317'))).toBe(false);
  expect(isSameItem('4006381333931', label('400638100000'))).toBe(false);
  expect(isSameItem('04963406', '0049000006346')).toBe(true);
  expect(isSameItem(null, null)).toBe(false);
});
