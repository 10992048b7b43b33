import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { optionalTypedAmount, parseAmount, typedAmount } from '../amounts';
import { editableNumber, formatNumber } from '../format';
import { numberBetween } from '../range';

const seeded = { seed: 20270106 };

describe('parseAmount', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['.5', 0.5],
    ['3/4', 0.75],
    [',5', 0.5],
    ['½', 0.5],
    ['1 ½', 1.5],
    ['1-1/2', 1.5],
    [' 3 / 4 ', 0.75],
    ['2.', 2],
    ['0,125', 0.125],
    ['1.125', 1.125],
    ['1,500.5', 1500.5],
    ['1.500,5', 1500.5],
    ['1\u00a0500', 1500],
    ['1,500,000', 1_500_000],
    ['１２', 12],
    ['-5', -5],
    ['453.6/4', 113.4],
    ['453,6 / 4', 113.4],
  ])('reads %j as %d', (text, value) => expect(parseAmount(text)).toEqual({ value }));

  it.each([
    '',
    ' ',
    '.',
    '-',
    'abc',
    '1e3',
    '0x10',
    '1/0',
    '1/',
    '1/2/3',
    '1,500/2',
    '1.2.3',
    '1 2',
    '2 g',
    'Infinity',
  ])('refuses %j', (text) => expect(parseAmount(text)).toHaveProperty('problem'));

  it('reads 1,500 as 1500 in a whole-number field, and calls it ambiguous elsewhere', () => {
    expect(parseAmount('1,500', { whole: true })).toEqual({ value: 1500 });
    expect(parseAmount('2.000', { whole: true })).toEqual({ value: 2000 });
    expect(parseAmount('1,500')).toEqual({ problem: '1,500 is ambiguous. Type 1500 or 1.5' });
  });

  it('calls 1.580 ambiguous only where thousands are usual', () => {
    expect(parseAmount('1.580')).toEqual({ value: 1.58 });
    expect(parseAmount('1.580', { thousands: true })).toEqual({
      problem: '1.580 is ambiguous. Type 1580 or 1.58',
    });
  });

  it('refuses a part of a whole number', () => {
    expect(parseAmount('1,5', { whole: true })).toEqual({ problem: 'Enter a whole number' });
  });

  it('reads back whatever is put in a field, with either mark', () => {
    fc.assert(
      fc.property(fc.nat(1e7), fc.constantFrom('.', ','), (hundredths, mark) => {
        const value = hundredths / 100;
        expect(parseAmount(editableNumber(value).replace('.', mark))).toEqual({ value });
      }),
      seeded,
    );
  });

  it('reads back a grouped whole number', () => {
    fc.assert(
      fc.property(fc.nat(), (value) => {
        expect(parseAmount(formatNumber(value), { whole: true })).toEqual({ value });
      }),
      seeded,
    );
  });

  it('gives a finite number or a message for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0019.,/ -½e'), maxLength: 9 });
    fc.assert(
      fc.property(text, (typed) => {
        const reading = parseAmount(typed);
        expect('value' in reading ? Number.isFinite(reading.value) : !!reading.problem).toBe(true);
      }),
      { ...seeded, numRuns: 2000 },
    );
    expect(parseAmount('9'.repeat(400))).toEqual({ problem: 'That number is too large' });
  });
});

describe('field schemas', () => {
  const limits = numberBetween('Weight', 20, 400, 'kg');
  const messages = (result: any) => result.error.issues.map((issue: any) => issue.message);

  it('turns text into a number within limits, with one message otherwise', () => {
    const field = typedAmount(limits);
    expect(field.parse('72,5')).toBe(72.5);
    expect(messages(field.safeParse('10'))).toEqual(['Weight must be between 20 and 400 kg']);
    expect(messages(field.safeParse(''))).toEqual(['Enter a number']);
  });

  it('gives null for an optional field left empty', () => {
    const field = optionalTypedAmount(limits);
    expect(field.parse(' ')).toBeNull();
    expect(field.parse('70')).toBe(70);
    expect(messages(field.safeParse('x'))).toEqual(['Enter a number, such as 1.5 or 1/2']);
  });
});
