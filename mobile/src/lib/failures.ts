import { errorAnswerSchema, type Problem } from '@tracker/core/errors';
import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

export const NEEDS_CONNECTION = 'Needs connection';
const SERVER_DOWN = 'The server is not working just now. Try again in a moment.';

export class ChangedSinceError extends Error {
  constructor() {
    super('Not undone: it has been changed since.');
  }
}

/** The phone's database did not take a change. */
export class StorageError extends Error {
  static rethrow(cause: unknown): never {
    if (cause instanceof ZodError || cause instanceof ChangedSinceError) throw cause;
    throw new StorageError('Not saved: this device may be out of space. Free some and try again.', {
      cause,
    });
  }
}

/** No answer in time, or none from our server. A server that answers with a fault is reachable. */
export const isUnreachable = (error: unknown) =>
  isAxiosError(error) && (!error.response || error.response.status === 408);

export const isTimeout = (error: unknown) =>
  isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');

export function problemOf(error: unknown): (Problem & { status: number }) | null {
  if (!isAxiosError(error) || !error.response) return null;
  const { status, data } = error.response;
  const problem = errorAnswerSchema.safeParse(data).data?.error;
  const message = status >= 500 ? SERVER_DOWN : `The server answered ${status}.`;
  return { status, code: 'refused', message, ...problem };
}

/** The server's "no" to the request itself, which asking again would not change. */
export function refusalOf(error: unknown) {
  const problem = problemOf(error);
  const mayPassLater =
    !problem || problem.status >= 500 || [401, 408, 429].includes(problem.status);
  return mayPassLater ? null : problem;
}

/** One sentence for the player, whatever was thrown. */
export function describeFailure(error: unknown) {
  if (isUnreachable(error)) return NEEDS_CONNECTION;
  const problem = problemOf(error);
  if (problem) return problem.message;
  if (error instanceof ZodError) return error.issues[0]?.message ?? error.message;
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
