import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

export const TIMEOUT_MS = 15_000;

/** How a network asks for a login of its own, besides a redirect or a page that answers 200. */
const ASKS_FOR_LOGIN = [401, 407, 511];

/** Our server answers JSON or 204. A Wi-Fi login page in its place counts as no connection. */
function refuseLoginPage(response: AxiosResponse) {
  const { status, data, config } = response;
  const isForeign = status !== 204 && typeof data !== 'object';
  if (isForeign && (status < 400 || ASKS_FOR_LOGIN.includes(status))) {
    throw new AxiosError('The network asks for a login', AxiosError.ERR_NETWORK, config);
  }
  return response;
}

export function createHttpClient(baseURL: string) {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS });
  http.interceptors.response.use(refuseLoginPage, (error: unknown) => {
    if (isAxiosError(error) && error.response) refuseLoginPage(error.response);
    throw error;
  });
  return http;
}

export const bearer = (token: string) => `Bearer ${token}`;

/** Checks an answer, since what is stored on the phone must be right. */
export function readAnswer<Answer>(schema: ZodType<Answer>, body: unknown) {
  const answer = schema.safeParse(body);
  if (!answer.success) throw new Error('The server sent an answer that the app cannot read.');
  return answer.data;
}

/** Request options that name the player, whoever is signed in by the time it is sent. */
export const asPlayer = (token: string) => ({ headers: { Authorization: bearer(token) } });
