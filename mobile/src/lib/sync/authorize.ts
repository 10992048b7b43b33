import { isAxiosError, type AxiosInstance } from 'axios';
import { problemOf } from '../failures';
import { bearer } from '../httpClient';
import type { Sessions } from './sessions';

/** Makes every call carry the player's token, and a 401 to it end their session. */
export function authorize(http: AxiosInstance, sessions: Sessions) {
  http.interceptors.request.use((request) => {
    const session = sessions.current()?.session;
    // The catalogue is public, and need not know who searches it.
    if (session && !request.url?.startsWith('/foods')) {
      request.headers.set('Authorization', bearer(session.token), false);
    }
    return request;
  });

  http.interceptors.response.use(null, async (error: unknown) => {
    const session = sessions.current()?.session;
    if (session && isAxiosError(error) && error.response?.status === 401) {
      // A late 401 for an earlier sign-in must not end this one.
      if (error.config?.headers.Authorization === bearer(session.token)) {
        await sessions.leave(session, problemOf(error)?.code);
      }
    }
    throw error;
  });
}
