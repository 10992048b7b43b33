import { createHttpClient } from './httpClient';
import { SERVER_ADDRESS } from './serverAddress';

/** Sends the player's token with each call, and signs them out on a 401. */
export const api = createHttpClient(SERVER_ADDRESS);
