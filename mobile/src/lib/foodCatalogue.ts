import { foodSchema, type FoodSearchAnswer } from '@tracker/core/food/food';
import { z } from 'zod';
import { api } from './api';
import { refusalOf } from './failures';
import { readAnswer } from './httpClient';

export async function searchCatalogue(q: string, page: number, signal: AbortSignal) {
  const { data } = await api.get<FoodSearchAnswer>('/foods/search', {
    params: { q, page },
    signal,
  });
  // A hotel's sign-in page also answers 200.
  if (!Array.isArray(data.results)) throw new Error('The server gave no search results.');
  return data;
}

const foodsAnswerSchema = z.object({ foods: z.array(foodSchema) });

/** Those of the foods that the catalogue still has. */
export async function foodsWithIds(ids: string[]) {
  const { data } = await api.get('/foods', { params: { ids: ids.join() } });
  return readAnswer(foodsAnswerSchema, data).foods;
}

/** Null only when the server says that it has no such product. Any other failure rejects. */
export async function productWithBarcode(key: string) {
  try {
    return readAnswer(foodSchema, (await api.get(`/foods/barcode/${key}`)).data);
  } catch (error) {
    if (refusalOf(error)?.code === 'unknown_barcode') return null;
    throw error;
  }
}
