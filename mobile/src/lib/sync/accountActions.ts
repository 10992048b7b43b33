import { ACCOUNT_DELETED } from '@tracker/core/account/signIn';
import type { User, UserPatch } from '@tracker/core/account/user';
import { erasePlayer } from '../../storage/formerPlayers';
import { describeFailure } from '../failures';
import { asPlayer } from '../httpClient';
import { fateOfAccount, patchMe } from './calls';
import type { Ports } from './ports';
import { SIGNED_OUT_HERE, type Sessions } from './sessions';

const asSentence = (failure: unknown) => describeFailure(failure).replace(/\.?$/, '.');

/** What the signed-in player can do with their account. */
export const createAccountActions = (ports: Ports, sessions: Sessions) => ({
  async updateMe(patch: UserPatch) {
    const { session, syncer } = sessions.required();
    const me = await patchMe(ports, session.token, patch);
    await session.update((replica) => replica.setMe(me));
    void syncer.request();
  },

  /** Works offline too. Unsent writes wait for this player's next sign-in. */
  async signOut() {
    const session = sessions.current()?.session;
    if (session) await sessions.leave(session, SIGNED_OUT_HERE);
  },

  async signOutEverywhere() {
    const { session } = sessions.required();
    await ports.http.post('/auth/signout', { everywhere: true }, asPlayer(session.token));
    await sessions.leave(session);
  },

  /** Its failure says whether the account is known to be still there. */
  async deleteAccount() {
    const { session } = sessions.required();
    await ports.http.delete('/me', asPlayer(session.token)).catch(async (cause: unknown) => {
      // Only the answer may have been lost. If asking fails too, the next sync finds out.
      const fate = await fateOfAccount(ports, session.replica.me.id).catch(() => {
        const promise = 'If the account was deleted, this device is cleared once it finds out.';
        throw new Error(`${asSentence(cause)} ${promise}`, { cause });
      });
      if (fate !== ACCOUNT_DELETED) throw new Error(`Not deleted. ${asSentence(cause)}`, { cause });
    });
    await sessions.leave(session, ACCOUNT_DELETED);
  },

  async settleLostAccount(lost: User, choice: 'bringIn' | 'discard') {
    const { session, syncer } = sessions.required();
    await session.update(
      (replica) =>
        choice === 'bringIn' ? replica.inherit(lost) : erasePlayer(session.sql, lost.id),
      { lostAccount: null },
    );
    // A server can lose more than one.
    session.hasSoughtLostAccount = false;
    void syncer.request();
  },
});
