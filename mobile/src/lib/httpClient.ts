import axios from 'axios';
import type { ZodType } from 'zod';

const TIMEOUT_MS = 15_000;

export const createHttpClient = (baseURL: string) => axios.create({ baseURL, timeout: TIMEOUT_MS });

export const bearer = (token: string) => `Bearer ${token}`;

/** A Wi-Fi sign-in page answers 200 too, and what is stored on the phone must be right. */
export function readAnswer<Answer>(schema: ZodType<Answer>, body: unknown) {
  const answer = schema.safeParse(body);
  if (!answer.success) throw new Error('The server sent an answer that the app cannot read.');
  return answer.data;
}

/** Request options that name the player, whoever is signed in by the time it is sent. */
export const asPlayer = (token: string) => ({ headers: { Authorization: bearer(token) } });
