import { z } from 'zod';
import { editableNumber } from './format';

export type AmountReading = { value: number } | { problem: string };

export interface AmountOptions {
  /** For goals, millilitres and reps: `1,500` is then 1500, and `1.5` is refused. */
  whole?: boolean;
  /** For kJ and grams, which run into thousands: `1.580` is then as ambiguous as `1,580`. */
  thousands?: boolean;
}

const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const DIVISION = /^([^/]+)\/([^/]+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three, then perhaps decimals after the other mark: `1,500`, `1 500`, `1.500,5`. */
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Spells `1½` as `1 1/2`, and wide digits and odd spaces as plain ones. */
export const plainDigits = (text: string) =>
  text
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .normalize('NFKC')
    .replace(/\s*[/⁄]\s*/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

function readUnsigned(text: string, options: AmountOptions): AmountReading {
  const fraction = FRACTION.exec(text);
  if (fraction && Number(fraction[3]) > 0) {
    return { value: Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) };
  }

  // A cook's share of a pack: 453.6/4.
  const [, dividend = text, divisor = '1'] = DIVISION.exec(text) ?? [];
  const above = readNumber(dividend, options);
  const below = readNumber(divisor, options);
  if ('problem' in above) return above;
  if ('problem' in below) return below;
  return below.value ? { value: above.value / below.value } : { problem: 'That divides by zero' };
}

function readNumber(text: string, { whole, thousands }: AmountOptions): AmountReading {
  const [, groups, mark, decimals = ''] = GROUPED.exec(text) ?? [];
  const digits = groups?.replace(/\D/g, '');
  if (digits && (whole || !DECIMAL.test(text))) return { value: Number(`${digits}.${decimals}`) };
  if (!DECIMAL.test(text)) {
    return {
      problem: whole ? 'Enter a whole number, such as 12' : 'Enter a number, such as 1.5 or 1/2',
    };
  }

  const value = Number(text.replace(',', '.'));
  // The app prints decimals with a point, so in a small number only the comma can mean either.
  if (mark === ',' || (mark && thousands)) {
    return {
      problem: `${text} is ambiguous. Type ${digits} or ${editableNumber(value, thousands ? 2 : 3)}`,
    };
  }
  return { value };
}

/** Reads a number as people type it: `1,5`, `1.5`, `.5`, `3/4`, `1 1/2`, `1½` or `453.6/4`. */
export function parseAmount(typed: string, options: AmountOptions = {}): AmountReading {
  const text = plainDigits(typed);
  if (!text) return { problem: 'Enter a number' };

  const unsigned = text.replace(/^[-−] ?/, '');
  const reading = readUnsigned(unsigned, options);
  if ('problem' in reading) return reading;
  if (!Number.isFinite(reading.value)) return { problem: 'That number is too large' };
  if (options.whole && !Number.isInteger(reading.value)) return { problem: 'Enter a whole number' };
  // A negative is read, so that the field's limits can say what is allowed.
  return unsigned === text ? reading : { value: 0 - reading.value };
}

const readInto = (options?: AmountOptions) => (text: string, context: z.RefinementCtx) => {
  const reading = parseAmount(text, options);
  if ('value' in reading) return reading.value;
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
};

/** A form field's schema: text in, a number within `limits` out. */
export const typedAmount = (limits: z.ZodType<number, number>, options?: AmountOptions) =>
  z.string().transform(readInto(options)).pipe(limits);

/** The same for a field that may stay empty, which gives null. */
export const optionalTypedAmount = (limits: z.ZodType<number, number>, options?: AmountOptions) =>
  z
    .string()
    .transform((text, context) => (text.trim() ? readInto(options)(text, context) : null))
    .pipe(limits.nullable());
