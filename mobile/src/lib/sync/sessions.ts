import { ACCOUNT_DELETED, ACCOUNT_LOST } from '@tracker/core/account/signIn';
import { userNowSchema } from '@tracker/core/account/user';
import { SESSION_LOST } from '@tracker/core/sync/protocol';
import type { StoreApi } from 'zustand/vanilla';
import { inTransaction, migrate, type Sql } from '../../storage/database';
import * as former from '../../storage/formerPlayers';
import * as tables from '../../storage/tables';
import { StorageError } from '../failures';
import { asPlayer, readAnswer } from '../httpClient';
import { takeTurns } from '../turns';
import { createHistory } from './history';
import { earlierAccounts } from './lostAccount';
import type { Ports } from './ports';
import { Replica } from './replica';
import type { Scheduler } from './scheduler';
import { Session, signedOut } from './session';
import { keepingNewerSettings } from './settings';
import { NO_PLAYER, type DeviceState } from './state';
import { createSyncer } from './syncer';
import { createTokens, type Credentials } from './tokens';

/** The cause of a sign-out that the server has not heard of. Any other is the code of its 401. */
export const SIGNED_OUT_HERE = 'signed_out_here';

interface Running {
  session: Session;
  syncer: Scheduler;
  history: ReturnType<typeof createHistory>;
}

const ignore = () => undefined;

/** Opens and closes the sessions of this phone, one at a time. */
export function createSessions(ports: Ports, store: StoreApi<DeviceState>) {
  // One connection cannot hold two transactions, so all database work takes turns.
  const inTurn = takeTurns();
  const tokens = createTokens(ports);
  let sql: Sql;
  let running: Running | undefined;
  let revoker: Scheduler | undefined;

  const showSignedOut = () => store.setState({ ...NO_PLAYER, status: 'signedOut' });

  async function open({ token, userId, signedInAt }: Credentials) {
    const account = await tables.readAccount(sql, userId);
    if (!account) return;
    const replica = new Replica(sql, ports, account, signedInAt);
    await replica.open();
    const session = new Session(token, replica, sql, inTurn, store);
    running = { session, syncer: createSyncer(ports, session), history: createHistory(session) };
    session.publish(() => NO_PLAYER);
    void running.syncer.request();
  }

  function close() {
    if (running) running.session.isOpen = false;
    running?.syncer.stop();
    running = undefined;
  }

  /** Settles what stays on the phone of a player who leaves. */
  async function packUp(session: Session, cause?: string) {
    const { replica } = session;
    if (cause === ACCOUNT_DELETED) {
      const accounts = [replica, ...(await earlierAccounts(session))];
      await inTransaction(sql, async () => {
        for (const { me } of accounts) await former.erasePlayer(sql, me.id);
        await tables.clearCopy(sql);
      });
    } else if (cause === SESSION_LOST || cause === ACCOUNT_LOST) {
      // A restored server may lack what this phone holds, so that waits in the queue.
      await replica.startOver();
      await former.rememberPlayer(sql, replica.me);
    } else if (replica.overlay.queue.size > 0) {
      // A full disk must not keep anyone signed in.
      await former.rememberPlayer(sql, replica.me).catch(ignore);
    }
  }

  return {
    current: () => running,

    required() {
      if (!running) throw signedOut();
      return running;
    },

    /** Opens the database and restores the last sign-in, without waiting for the server. */
    start: () =>
      inTurn(async () => {
        // Android mounts the app again when its activity is recreated.
        if (running) return;
        revoker?.stop();
        try {
          const credentials = await tokens.signedIn();
          // Signing in can begin while the database opens.
          if (!credentials) showSignedOut();
          sql = await ports.openDatabase();
          await migrate(sql);
          if (credentials) await open(credentials);
          revoker = tokens.createRevoker();
          void revoker.request();
          if (running) return;
          await tables.clearCopy(sql);
          showSignedOut();
        } catch (startFailure) {
          store.setState({ status: 'failed', startFailure });
        }
      }),

    /** Ends all retries, as closing the app does. */
    stop() {
      close();
      revoker?.stop();
    },

    revokeNow: () => revoker?.request(),

    async signInWith(token: string) {
      const { data } = await ports.http.get('/me', asPlayer(token));
      const { serverTime, ...answered } = readAnswer(userNowSchema, data);
      const credentials = { token, userId: answered.id, signedInAt: serverTime };
      await inTurn(async () => {
        close();
        await inTransaction(sql, async () => {
          const left = (await former.readFormerPlayers(sql)).find(
            ({ me }) => me.id === answered.id,
          );
          const me = keepingNewerSettings(answered, left?.me);
          await tables.clearCopy(sql);
          await tables.storeAccount(sql, { me, cursor: 0, hasPulled: false });
        }).catch(StorageError.rethrow);
        await tokens.keep(credentials);
        await former.forgetPlayer(sql, answered.id).catch(ignore);
        await open(credentials);
      });
    },

    leave: (session: Session, cause?: string) =>
      inTurn(async () => {
        if (!session.isOpen) return;
        await packUp(session, cause).catch(StorageError.rethrow);
        await tokens.drop(cause === SIGNED_OUT_HERE ? [session.token] : []);
        close();
        showSignedOut();
        void revoker?.request();
        // If this fails, the next start or sign-in clears the copy.
        await tables.clearCopy(sql).catch(ignore);
      }),
  };
}

export type Sessions = ReturnType<typeof createSessions>;
