import { UNKNOWN_TIMEZONE, syncAnswerSchema, type Write } from '@tracker/core/sync/protocol';
import { format } from 'date-fns/format';
import { asPlayer, readAnswer } from '../httpClient';
import { refusalOf } from '../failures';
import type { Ports } from './ports';

export async function postSync(ports: Ports, token: string, cursor: number, writes: Write[]) {
  const post = (timezone: string) =>
    ports.http.post('/sync', { cursor, timezone, writes }, asPlayer(token));
  const { data } = await post(ports.timezone()).catch((error: unknown) => {
    if (refusalOf(error)?.code !== UNKNOWN_TIMEZONE) throw error;
    // A phone can know a zone that the server does not; its offset gives the same dates.
    return post(format(ports.now(), 'xxx'));
  });
  return readAnswer(syncAnswerSchema, data);
}
