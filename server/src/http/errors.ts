import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ACCOUNTS_DOWN } from '@tracker/core/account/signIn';
import { isOutage, isOutOfSpace } from '../db/faults';
import { Refusal } from './refusal';

export const accountsDown = () =>
  new Refusal(503, ACCOUNTS_DOWN, 'The server cannot reach its accounts just now. Try again soon.');

const formatSize = (bytes: number) =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

function refusalFor(error: FastifyError, request: FastifyRequest) {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return accountsDown();
  const [fault] = error.validation ?? [];
  if (fault) {
    // Our own messages name their field; zod's stock ones do not.
    const isStock = /^(Invalid|Too (big|small))/.test(fault.message ?? '');
    const field = fault.instancePath.slice(1) || error.validationContext;
    return new Refusal(400, 'invalid', `${isStock ? `${field}: ` : ''}${fault.message}`);
  }
  if (error.statusCode === 413) {
    const most = formatSize(request.routeOptions.bodyLimit);
    return new Refusal(413, 'too_large', `This request can be up to ${most}`);
  }
  if (error.statusCode === 429) return new Refusal(429, 'too_many_requests', error.message);
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  return null;
}

const faultFor = (error: FastifyError) =>
  isOutOfSpace(error)
    ? new Refusal(507, 'server_full', 'The server is out of space. Nothing was saved there.')
    : new Refusal(500, 'server_fault', 'The server had a fault. Try again in a moment.');

/** Neither the URL nor the error's message: both can quote what a player sent. */
export function describeFault(error: Error & { code?: string }, request: FastifyRequest) {
  const { name, code = '', message, stack = '' } = error;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/^ +at .*/gm) ?? [];
  const what = `${request.method} ${request.routeOptions.url} failed: ${name} ${code}`;
  return [what.trim(), ...frames].join('\n');
}

export const answerError =
  (log: (line: string) => void) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = refusalFor(error, request);
    if (!refusal) log(describeFault(error, request));
    const { statusCode, code, message } = refusal ?? faultFor(error);
    void reply.code(statusCode).send({ error: { code, message } });
  };
