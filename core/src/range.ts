import { z } from 'zod';

/** A number within limits, with one message that states them. */
export function numberBetween(field: string, least: number, most: number, unit = '') {
  const limits = `${least.toLocaleString('en-US')} and ${most.toLocaleString('en-US')}`;
  const message = `${field} must be between ${limits} ${unit}`.trim();
  return z.number(message).min(least, message).max(most, message);
}

export const wholeNumberBetween = (field: string, least: number, most: number, unit = '') =>
  numberBetween(field, least, most, unit).int(`${field} must be a whole number`);
