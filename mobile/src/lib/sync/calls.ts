import { userSchema, type UserPatch } from '@tracker/core/account/user';
import { fromColumns } from '@tracker/core/sync/columns';
import { UNKNOWN_TIMEZONE, syncAnswerSchema, type SyncRequest } from '@tracker/core/sync/protocol';
import { format } from 'date-fns/format';
import { problemOf, refusalOf } from '../failures';
import { asPlayer, readAnswer } from '../httpClient';
import type { Pace } from './pace';
import type { Ports } from './ports';

type Call = Pick<SyncRequest, 'cursor' | 'writes' | 'previewOf'>;

/** One call of `POST /sync`, sized by `pace`, which learns from how it went. */
export async function postSync(ports: Ports, token: string, pace: Pace, call: Call) {
  const options = { ...asPlayer(token), timeout: pace.timeoutMs };
  const post = (timezone: string) =>
    ports.http.post(
      '/sync',
      { ...call, timezone, pageBytes: pace.pageBytes, inColumns: true },
      options,
    );
  const sentAt = ports.now().getTime();
  try {
    const { data, config } = await post(ports.timezone()).catch((error: unknown) => {
      if (refusalOf(error)?.code !== UNKNOWN_TIMEZONE) throw error;
      // A phone can know a zone that the server does not; its offset gives the same dates.
      return post(format(ports.now(), 'xxx'));
    });
    const { columns, ...answer } = readAnswer(syncAnswerSchema, data);
    pace.answered(ports.now().getTime() - sentAt, {
      page: answer.more,
      batch: String(config.data).length > pace.batchLength / 2,
    });
    return columns ? { ...answer, changes: fromColumns(columns) } : answer;
  } catch (error) {
    pace.failed(error);
    throw error;
  }
}

export async function patchMe({ http }: Ports, token: string, patch: UserPatch) {
  return readAnswer(userSchema, (await http.patch('/me', patch, asPlayer(token))).data);
}

/** The code of the server's 401 for an account, which says whether it was deleted or lost. */
export const fateOfAccount = ({ http }: Ports, userId: string) =>
  // A token begins with its account's id, and this one has no secret.
  http.get('/me', asPlayer(`${userId}.`)).then(
    () => undefined,
    (error: unknown) => {
      const problem = problemOf(error);
      if (problem?.status !== 401) throw error;
      return problem.code;
    },
  );
