import { errorAnswerSchema, type Problem } from '@tracker/core/errors';
import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

export const NEEDS_CONNECTION = 'Needs connection';

/** The phone's database did not take a change. */
export class StorageError extends Error {
  static rethrow(cause: unknown): never {
    if (cause instanceof ZodError) throw cause;
    throw new StorageError('Not saved: this device may be out of space. Free some and try again.', {
      cause,
    });
  }
}

/** No answer, a timeout or a server fault. */
export function isUnreachable(error: unknown) {
  if (!isAxiosError(error)) return false;
  const status = error.response?.status;
  return status === undefined || status === 408 || status >= 500;
}

export function problemOf(error: unknown): (Problem & { status: number }) | null {
  if (!isAxiosError(error) || !error.response) return null;
  const { status, data } = error.response;
  const problem = errorAnswerSchema.safeParse(data).data?.error;
  return { status, code: 'refused', message: `The server answered ${status}.`, ...problem };
}

/** The server's "no" to the request itself, which asking again would not change. */
export function refusalOf(error: unknown) {
  const problem = problemOf(error);
  const mayPassLater = isUnreachable(error) || problem?.status === 401 || problem?.status === 429;
  return mayPassLater ? null : problem;
}

/** One sentence for the player, whatever was thrown. */
export function describeFailure(error: unknown) {
  const problem = problemOf(error);
  if (problem && (problem.code !== 'refused' || !isUnreachable(error))) return problem.message;
  if (isUnreachable(error)) return NEEDS_CONNECTION;
  if (error instanceof ZodError) return error.issues[0]?.message ?? error.message;
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
