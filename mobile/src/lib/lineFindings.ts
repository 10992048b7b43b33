import { findingsSchema, type LineOptions } from '@tracker/core/food/reader/reading';
import type { AxiosInstance } from 'axios';
import { readAnswer } from './httpClient';

/** What the catalogue has for a typed line, in one call however many foods it holds. */
export async function fetchFindings(
  http: AxiosInstance,
  text: string,
  { british, recipe }: LineOptions = {},
  signal?: AbortSignal,
) {
  // Half an emoji cannot go into an address.
  const q = text.replace(/\p{Surrogate}/gu, ' ');
  const params = { q, british: british || undefined, recipe: recipe || undefined };
  return readAnswer(findingsSchema, (await http.get('/foods/read', { params, signal })).data);
}
