import { z } from 'zod';

export type AmountReading = { value: number } | { problem: string };

interface AmountOptions {
  /** For goals, millilitres and reps: `1,500` is then 1500, and `1.5` is refused. */
  whole?: boolean;
}

const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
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

function readUnsigned(text: string, whole: boolean): AmountReading {
  const fraction = FRACTION.exec(text);
  if (fraction && Number(fraction[3]) > 0) {
    return { value: Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) };
  }

  const [, groups, mark, decimals = ''] = GROUPED.exec(text) ?? [];
  const digits = groups?.replace(/\D/g, '');
  if (digits && (whole || !DECIMAL.test(text))) return { value: Number(`${digits}.${decimals}`) };
  if (!DECIMAL.test(text)) {
    return {
      problem: whole ? 'Enter a whole number, such as 12' : 'Enter a number, such as 1.5 or 1/2',
    };
  }

  const value = Number(text.replace(',', '.'));
  // The app prints decimals with a point, so only the comma can be meant either way.
  if (mark === ',') return { problem: `${text} is ambiguous. Type ${digits} or ${value}` };
  return { value };
}

/** Reads a number as people type it: `1,5`, `1.5`, `.5`, `3/4`, `1 1/2` or `1½`. */
export function parseAmount(typed: string, { whole = false }: AmountOptions = {}): AmountReading {
  const text = plainDigits(typed);
  if (!text) return { problem: 'Enter a number' };

  const unsigned = text.replace(/^[-−] ?/, '');
  const reading = readUnsigned(unsigned, whole);
  if ('problem' in reading) return reading;
  if (!Number.isFinite(reading.value)) return { problem: 'That number is too large' };
  if (whole && !Number.isInteger(reading.value)) return { problem: 'Enter a whole number' };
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
