import { z } from 'zod';

// PostgreSQL cannot store a NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** A line of the player's own text, trimmed, with messages that name the field. */
export const textLine = (field: string, longest: number, shortest = 1) =>
  z
    .string(`${field} is needed`)
    .trim()
    .min(shortest, `${field} is needed`)
    .max(longest, `${field} can be up to ${longest} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${field} has a character that cannot be saved`);

export const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

export const dotted = (...pieces: (string | false | 0 | null | undefined)[]) =>
  pieces.filter(Boolean).join(' · ');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
