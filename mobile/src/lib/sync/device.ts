import { userSchema, type User, type UserPatch } from '@tracker/core/account/user';
import { isAxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import { inTransaction, migrate, type Sql } from '../../storage/database';
import * as tables from '../../storage/tables';
import { describeFailure, isUnreachable, StorageError } from '../failures';
import { asPlayer, bearer } from '../httpClient';
import type { Edit } from './edits';
import { exchange } from './exchange';
import type { Ports } from './ports';
import { Replica } from './replica';
import { createScheduler } from './scheduler';
import { NO_PLAYER, type DeviceState } from './state';
import { postSync } from './syncCall';

/** Stored as one value, so that a token can never meet another player's queue. */
interface Credentials {
  token: string;
  userId: string;
}

interface Player {
  token: string;
  replica: Replica;
  scheduler: ReturnType<typeof createScheduler>;
}

/** Who is signed in on this phone, their records, and the syncing of both. */
export function createDevice(ports: Ports) {
  const store = createStore<DeviceState>(() => ({
    ...NO_PLAYER,
    status: 'starting',
    startFailure: null,
    me: null,
    offline: false,
  }));
  let sql: Sql;
  let player: Player | null = null;
  let lastTurn: Promise<unknown> = Promise.resolve();

  // One connection cannot hold two transactions, so all database work takes turns.
  function inTurn<Result>(work: () => Promise<Result>) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  function publish({ replica }: Player) {
    const refused = [...replica.overlay.queue.values()].filter(({ refusal }) => refusal !== null);
    const shown = store.getState();
    store.setState({
      status: 'signedIn',
      me: replica.me,
      records: replica.overlay.records(),
      drafts: replica.drafts,
      unsentCount: replica.overlay.queue.size - refused.length,
      refused: refused.length + shown.refused.length === 0 ? shown.refused : refused,
    });
  }

  const update = (owner: Player | null, work: (owner: Player) => Promise<void>) =>
    inTurn(async () => {
      if (!owner || owner !== player) throw new Error('You are signed out. Sign in to go on.');
      await work(owner);
    });

  async function edit(work: (replica: Replica) => Promise<void>) {
    await update(player, async (owner) => {
      await work(owner.replica).catch(StorageError.rethrow);
      publish(owner);
      if (owner.replica.nextBatch(1).length > 0) void owner.scheduler.request();
    });
  }

  async function sync(owner: Player) {
    const { replica, token } = owner;
    const report = (state: Partial<DeviceState>) => owner === player && store.setState(state);
    try {
      await exchange(replica, {
        async send(cursor, writes) {
          const meBefore = replica.me;
          const answer = await postSync(ports, token, cursor, writes);
          // Settings saved while this call was under way are newer than its answer.
          return replica.me === meBefore ? answer : { ...answer, me: replica.me };
        },
        update: (work) => update(owner, () => work().catch(StorageError.rethrow)),
        onProgress(pullProgress) {
          if (pullProgress === null && owner === player) publish(owner);
          report({ pullProgress, offline: false });
        },
      });
      report({ hasPulled: true, syncFailure: null });
      return true;
    } catch (error) {
      const offline = isUnreachable(error);
      report({ offline, pullProgress: null, syncFailure: offline ? null : describeFailure(error) });
      return false;
    }
  }

  function release() {
    player?.scheduler.stop();
    player = null;
  }

  async function resume({ token, userId }: Credentials) {
    const stored = await tables.readPlayer(sql, userId);
    if (!stored) return;
    const replica = new Replica(sql, ports, stored);
    const owner: Player = {
      token,
      replica,
      scheduler: createScheduler(ports.after, () => sync(owner)),
    };
    player = owner;
    store.setState({ ...NO_PLAYER, hasPulled: stored.cursor > 0 });
    publish(owner);
    void owner.scheduler.request();
  }

  const leave = (owner: Player | null, alsoUnsent = false) =>
    inTurn(async () => {
      if (owner === player) {
        release();
        store.setState({ ...NO_PLAYER, status: 'signedOut' });
        await ports.vault.clear();
        await inTransaction(sql, () => tables.clearCopy(sql));
      }
      if (owner && alsoUnsent) await tables.clearUnsent(sql, owner.replica.me.id);
    });

  ports.http.interceptors.request.use((request) => {
    if (player) request.headers.set('Authorization', bearer(player.token), false);
    return request;
  });
  ports.http.interceptors.response.use(null, async (error: unknown) => {
    if (player && isAxiosError(error) && error.response?.status === 401) {
      // A late 401 for an earlier sign-in must not end this one.
      if (error.config?.headers.Authorization === bearer(player.token)) await leave(player);
    }
    throw error;
  });

  return {
    store,

    /** Opens the database and restores the last sign-in, with no call to the server. */
    start: () =>
      inTurn(async () => {
        release();
        try {
          sql = await ports.openDatabase();
          await migrate(sql);
          const credentials = await ports.vault.read();
          if (credentials) await resume(JSON.parse(credentials) as Credentials);
          if (player) return;
          await tables.clearCopy(sql);
          store.setState({ ...NO_PLAYER, status: 'signedOut' });
        } catch (startFailure) {
          store.setState({ status: 'failed', startFailure });
        }
      }),

    /** Ends all retries, as closing the app does. */
    stop: release,

    async signInWith(token: string) {
      const me = userSchema.parse((await ports.http.get('/me', asPlayer(token))).data);
      const credentials = { token, userId: me.id };
      await inTurn(async () => {
        release();
        await inTransaction(sql, async () => {
          await tables.clearCopy(sql);
          await tables.storeAccount(sql, me, 0);
        });
        await ports.vault.write(JSON.stringify(credentials));
        await resume(credentials);
      });
    },

    /** Works offline too. Unsent writes wait for this player's next sign-in. */
    async signOut() {
      const owner = player;
      await leave(owner);
      if (owner) ports.http.post('/auth/signout', {}, asPlayer(owner.token)).catch(() => undefined);
    },

    async updateMe(patch: UserPatch) {
      const owner = player;
      const { data } = await ports.http.patch<User>('/me', patch);
      await update(owner, async (current) => {
        await current.replica.setMe(data);
        publish(current);
        void current.scheduler.request();
      });
    },

    async deleteAccount() {
      const owner = player;
      await ports.http.delete('/me');
      await leave(owner, true);
    },

    /** Resolves once the edits are on disk and on screen; the server gets them afterwards. */
    save: (edits: Edit[]) => edit((replica) => replica.save(edits)),
    retryRefused: (writeId: string) => edit((replica) => replica.retry(writeId)),
    discardRefused: (writeId: string) => edit((replica) => replica.discard(writeId)),

    /** Resolves to whether the phone is now up to date. Never rejects. */
    syncNow: async () => (await player?.scheduler.request()) ?? false,
  };
}
