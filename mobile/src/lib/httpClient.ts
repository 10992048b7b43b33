import axios from 'axios';

const TIMEOUT_MS = 15_000;

export const createHttpClient = (baseURL: string) => axios.create({ baseURL, timeout: TIMEOUT_MS });

export const bearer = (token: string) => `Bearer ${token}`;

/** Request options that name the player, whoever is signed in by the time it is sent. */
export const asPlayer = (token: string) => ({ headers: { Authorization: bearer(token) } });
