import { userNowSchema, userSchema, type UserPatch } from '@tracker/core/account/user';
import { SESSION_LOST } from '@tracker/core/sync/protocol';
import { isAxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';
import { inTransaction, migrate, type Sql } from '../../storage/database';
import * as tables from '../../storage/tables';
import { describeFailure, isUnreachable, problemOf, StorageError } from '../failures';
import { asPlayer, bearer, readAnswer } from '../httpClient';
import { takeTurns } from '../turns';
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
  /** By the server's clock. */
  signedInAt?: string;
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
  // One connection cannot hold two transactions, so all database work takes turns.
  const inTurn = takeTurns();

  function publish({ replica }: Player) {
    const refused = [...replica.overlay.refused.values()];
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

  function signedIn(owner = player) {
    if (!owner || owner !== player) throw new Error('You are signed out. Sign in to go on.');
    return owner;
  }

  /** Changes the player's database, unless they have left by the time its turn comes. */
  const update = (owner: Player, work: (replica: Replica) => Promise<void>) =>
    inTurn(() => work(signedIn(owner).replica).catch(StorageError.rethrow));

  async function edit(work: (replica: Replica) => Promise<void>) {
    const owner = signedIn();
    await update(owner, async (replica) => {
      await work(replica);
      publish(owner);
      if (replica.nextBatch(1).length > 0) ports.afterDrawing(owner.scheduler.request);
    });
  }

  async function sync(owner: Player) {
    const { replica, token } = owner;
    const report = (state: Partial<DeviceState>) => owner === player && store.setState(state);
    try {
      await exchange(replica, {
        async send(cursor, writes) {
          signedIn(owner);
          const meBefore = replica.me;
          const answer = await postSync(ports, token, cursor, writes);
          // Settings saved while this call was under way are newer than its answer.
          return replica.me === meBefore ? answer : { ...answer, me: replica.me };
        },
        update: (work) => update(owner, work),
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

  async function resume({ token, userId, signedInAt }: Credentials) {
    const stored = await tables.readPlayer(sql, userId);
    if (!stored) return;
    const replica = new Replica(sql, ports, stored, signedInAt);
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

  const leave = (owner: Player, { requeue = false } = {}) =>
    inTurn(async () => {
      if (owner !== player) return;
      if (requeue) await owner.replica.startOver().catch(StorageError.rethrow);
      await ports.vault.clear();
      release();
      store.setState({ ...NO_PLAYER, status: 'signedOut' });
      // If this fails, the next start or sign-in clears the copy.
      await tables.clearCopy(sql).catch(() => undefined);
    });

  ports.http.interceptors.request.use((request) => {
    // The catalogue is public, and need not know who searches it.
    if (player && !request.url?.startsWith('/foods/')) {
      request.headers.set('Authorization', bearer(player.token), false);
    }
    return request;
  });
  ports.http.interceptors.response.use(null, async (error: unknown) => {
    if (player && isAxiosError(error) && error.response?.status === 401) {
      // A late 401 for an earlier sign-in must not end this one.
      if (error.config?.headers.Authorization === bearer(player.token)) {
        // A restored server may lack what this phone holds, so that waits in the queue.
        await leave(player, { requeue: problemOf(error)?.code === SESSION_LOST });
      }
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
      const { data } = await ports.http.get('/me', asPlayer(token));
      const { serverTime, ...me } = readAnswer(userNowSchema, data);
      const credentials = { token, userId: me.id, signedInAt: serverTime };
      await inTurn(async () => {
        release();
        await inTransaction(sql, async () => {
          await tables.clearCopy(sql);
          await tables.storeAccount(sql, me, 0);
        }).catch(StorageError.rethrow);
        await ports.vault.write(JSON.stringify(credentials));
        await resume(credentials);
      });
    },

    /** Works offline too. Unsent writes wait for this player's next sign-in. */
    async signOut() {
      const owner = player;
      if (!owner) return;
      await leave(owner);
      ports.http.post('/auth/signout', {}, asPlayer(owner.token)).catch(() => undefined);
    },

    async updateMe(patch: UserPatch) {
      const owner = signedIn();
      const { data } = await ports.http.patch('/me', patch, asPlayer(owner.token));
      const me = readAnswer(userSchema, data);
      await update(owner, async (replica) => {
        await replica.setMe(me);
        publish(owner);
        void owner.scheduler.request();
      });
    },

    async deleteAccount() {
      const owner = signedIn();
      await ports.http.delete('/me', {
        ...asPlayer(owner.token),
        validateStatus: (status) => status === 204,
      });
      await leave(owner);
      await inTurn(() => tables.clearUnsent(sql, owner.replica.me.id));
    },

    /** Resolves once the edits are on disk and on screen; the server gets them afterwards. */
    save: (edits: Edit[]) => edit((replica) => replica.save(edits)),
    retryRefused: (writeId: string) => edit((replica) => replica.retry(writeId)),
    discardRefused: (writeId: string) => edit((replica) => replica.discard(writeId)),

    /** Resolves to whether the phone is now up to date. Never rejects. */
    syncNow: async () => (await player?.scheduler.request()) ?? false,
  };
}
