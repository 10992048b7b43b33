import { randomUUID } from 'node:crypto';
import axios from 'axios';

/** A running server, and how to read the sign-in codes that it prints. */
interface Backend {
  url: string;
  codeFor(email: string): Promise<string>;
  /** How far its clock has been moved, in milliseconds. */
  clockShift?(): number;
}

export const freshName = () => `p_${randomUUID().slice(0, 8)}`;

/** Signs a new player up through the API. `settings` is patched onto their user. */
export async function createAccount(server: Backend, settings: Record<string, unknown> = {}) {
  let token = '';

  /** Calls the API as this player, and throws on a refusal. */
  async function call(method: string, path: string, body?: unknown): Promise<any> {
    const { data, status } = await axios({
      method,
      url: server.url + path,
      data: body,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': !!body && 'application/json' },
      proxy: false,
      validateStatus: null,
    });
    if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(data)}`);
    return data;
  }

  const username = freshName();
  const email = `${username}@example.com`;
  await call('POST', '/auth/email/request', { email });
  ({ token } = await call('POST', '/auth/email/verify', {
    email,
    code: await server.codeFor(email),
  }));
  const me = await call('PATCH', '/me', { username, ...settings });
  const sync = (cursor: number, writes: object[] = []) =>
    call('POST', '/sync', { cursor, timezone: me.timezone, writes });

  return {
    id: me.id as string,
    username: me.username as string,
    email,
    token,
    call,
    me: () => call('GET', '/me'),

    /** Saves records as another device would, acting at `at`. A missing `id` is made up. */
    async seed(kind: string, records: object | object[], at?: Date | string) {
      const acted = new Date(at ?? Date.now() + (server.clockShift?.() ?? 0));
      const saved: any[] = [records].flat().map((record) => ({ id: randomUUID(), ...record }));
      const { results } = await sync(
        0,
        saved.map((record) => ({ id: randomUUID(), at: acted, kind, op: 'put', record })),
      );
      const refused = results.find(({ status }: any) => status !== 'applied');
      if (refused) throw new Error(`A ${kind} was refused: ${refused.error.message}`);
      return saved;
    },

    /** The records of one kind that the server holds. */
    async records(kind: string) {
      const found: any[] = [];
      for (let page = { cursor: 0, more: true, changes: [] as any[] }; page.more;) {
        page = await sync(page.cursor);
        found.push(...page.changes.filter((change) => change.kind === kind && change.op === 'put'));
      }
      return found.map(({ record }) => record);
    },
  };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;
