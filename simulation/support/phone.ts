import { v7 as newId } from 'uuid';
import type { AxiosAdapter } from 'axios';
import Sqlite from 'better-sqlite3';
import { createHttpClient } from '../../mobile/src/lib/httpClient';
import { createDevice } from '../../mobile/src/lib/sync/device';
import type { Ports } from '../../mobile/src/lib/sync/ports';

interface Options extends Partial<Pick<Ports, 'now' | 'timezone' | 'newId' | 'isInBackground'>> {
  /** A server's address, or a stand-in for the network. */
  server: string | AxiosAdapter;
  disk?: Sqlite.Database;
  /** The sign-in that the secure store holds already. */
  signedInAs?: { token: string; userId: string };
}

const NEVER = new Promise<never>(() => {});

/** The app's own sync engine on a real SQLite. Its timers fire only when told to. */
export function createPhone(options: Options) {
  const { server, disk = new Sqlite(':memory:'), signedInAs, ...ports } = options;
  let credentials = signedInAs ? JSON.stringify(signedInAs) : null;
  let life = { stepsLeft: Infinity };
  const timers = new Map<() => void, number>();
  const statements = new Map<string, Sqlite.Statement>();

  function prepared(source: string) {
    if (!statements.has(source)) statements.set(source, disk.prepare(source));
    return statements.get(source)!;
  }

  function install() {
    const thisLife = life;
    // A killed app stops just before or just after a step of storage, and never goes on.
    async function step<Result>(work: () => Result) {
      if (thisLife.stepsLeft-- <= 0) return NEVER;
      const result = work();
      return thisLife.stepsLeft-- <= 0 ? NEVER : result;
    }
    const http = createHttpClient(typeof server === 'string' ? server : '');
    http.defaults.proxy = false;
    if (typeof server !== 'string') {
      http.defaults.adapter = (request) => (thisLife.stepsLeft < 0 ? NEVER : server(request));
    }
    return createDevice({
      openDatabase: async () => ({
        execAsync: (source) => step(() => void disk.exec(source)),
        runAsync: (source, values) => step(() => prepared(source).run(values)),
        getAllAsync: <Row>(source: string, values: unknown[]) =>
          step(() => prepared(source).all(values) as Row[]),
      }),
      vault: {
        read: () => step(() => credentials),
        write: (text) => step(() => void (credentials = text)),
        clear: () => step(() => void (credentials = null)),
      },
      http,
      now: () => new Date(),
      timezone: () => 'UTC',
      newId,
      isInBackground: () => false,
      after(milliseconds, task) {
        if (thisLife === life) timers.set(task, milliseconds);
        return () => void timers.delete(task);
      },
      afterDrawing: (task) => task(),
      ...ports,
    });
  }

  const phone = {
    disk,
    timers,
    device: install(),
    state: () => phone.device.store.getState(),
    token: () => (JSON.parse(credentials ?? '{}') as { token?: string }).token,
    fireTimers() {
      for (const task of [...timers.keys()]) {
        timers.delete(task);
        task();
      }
    },
    dieAfter: (steps: number) => void (life.stepsLeft = steps),
    isDead: () => life.stepsLeft < 0,
    /** Kills the app wherever it is, and opens it again. */
    async restart() {
      life.stepsLeft = -1;
      life = { stepsLeft: Infinity };
      timers.clear();
      if (disk.inTransaction) disk.exec('ROLLBACK');
      phone.device = install();
      await phone.device.start();
    },
    /** SQLite raises a limit below the file's size to that size. */
    setDiskFull: (isFull: boolean) => disk.pragma(`max_page_count = ${isFull ? 1 : 2 ** 30}`),
  };
  return phone;
}
