import { settingsOf } from '@tracker/core/account/user';
import type { SyncAnswer, Write } from '@tracker/core/sync/protocol';
import { millisecondsInDay } from 'date-fns/constants';
import { countRecords } from '../../storage/recordsTable';
import { describeFailure, isUnreachable } from '../failures';
import { localDateOf } from '../localDate';
import { patchMe, postSync } from './calls';
import { exchange } from './exchange';
import { findLostAccount } from './lostAccount';
import { Pace } from './pace';
import type { Ports } from './ports';
import { createScheduler } from './scheduler';
import { signedOut, type Session } from './session';
import { hasNewerSettings } from './settings';
import { NO_PLAYER } from './state';

/** How soon a nudge, or a change made on another device, shows on one that stays open. */
export const POLL_MS = 10_000;

/** The server read its clock between `sent` and `answered`, however long the app slept meanwhile. */
function daysAheadOf(serverTime: string, sent: Date, answered: Date) {
  const ahead = (time: Date) => (time.getTime() - Date.parse(serverTime)) / millisecondsInDay;
  return Math.round(Math.max(ahead(sent), 0)) + Math.round(Math.min(ahead(answered), 0));
}

/** Keeps a session in step with the server, and the screen told of how that goes. */
export function createSyncer(ports: Ports, session: Session) {
  const { replica, token } = session;
  const pace = new Pace();

  async function send(cursor: number, writes: Write[], isLaterPage: boolean) {
    if (!session.isOpen) throw signedOut();
    const sent = ports.now();
    const previewOf = isLaterPage ? undefined : localDateOf(sent);
    const answer = await postSync(ports, token, pace, { cursor, writes, previewOf });
    const { serverTime, inbox } = answer;
    session.report({
      offline: false,
      daysAhead: serverTime ? daysAheadOf(serverTime, sent, ports.now()) : 0,
      inbox: inbox?.length ? inbox : NO_PLAYER.inbox,
    });
    return answer;
  }

  async function sync() {
    let held: number | undefined;
    async function store(answer: SyncAnswer) {
      const { more, changes, total } = answer;
      if (more) held ??= await session.inTurn(() => countRecords(session.sql));
      if (held !== undefined) held += changes.length;
      const pullProgress = more && held ? Math.min(held / total, 1) : null;
      await session.update(() => replica.absorb(answer), { pullProgress });
    }
    const startOver = () => session.update(() => replica.startOver());
    const { me } = await exchange(replica, pace, { send, store, startOver });

    if (hasNewerSettings(replica.me, me)) {
      const restored = await patchMe(ports, token, settingsOf(replica.me));
      await session.update(() => replica.setMe(restored));
    }
    if (session.hasSoughtLostAccount) return;
    await findLostAccount(ports, session);
    session.hasSoughtLostAccount = true;
  }

  async function attempt() {
    try {
      await sync();
      session.report({ syncFailure: null });
      return true;
    } catch (error) {
      const offline = isUnreachable(error);
      const syncFailure = offline ? null : describeFailure(error);
      session.report({ offline, syncFailure, pullProgress: null });
      return false;
    }
  }

  return createScheduler(ports, attempt, POLL_MS);
}
