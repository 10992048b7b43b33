import { z } from 'zod';

// Publishers leave fields out, or fill them with the wrong type. Neither spoils the record.

export const optionalText = z.string().default('').catch('');

const numeral = z
  .string()
  .regex(/^\s*-?\d*[.,]?\d+\s*$/)
  .transform((text) => Number(text.replace(',', '.')));

export const optionalNumber = z.union([z.number(), numeral]).nullable().default(null).catch(null);

export const codeField = z.union([z.string(), z.number().transform(String)]);

/** It becomes part of the food's id. */
export const foodCodeField = codeField.pipe(z.string().regex(/^[\w-]{1,20}$/));
