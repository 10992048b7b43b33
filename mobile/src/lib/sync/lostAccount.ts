import { ACCOUNT_DELETED, ACCOUNT_LOST } from '@tracker/core/account/signIn';
import { erasePlayer, readFormerPlayers } from '../../storage/formerPlayers';
import { fateOfAccount } from './calls';
import type { Ports } from './ports';
import type { Session } from './session';

/** Offers what this phone holds of an earlier account of the same email, unless that was deleted. */
export async function findLostAccount(ports: Ports, session: Session) {
  const { id, email } = session.replica.me;
  for (const former of await session.inTurn(() => readFormerPlayers(session.sql))) {
    if (!email || former.me.email !== email || former.me.id === id) continue;
    const fate = await fateOfAccount(ports, former.me.id);
    if (fate === ACCOUNT_LOST) return session.report({ lostAccount: former });
    if (fate === ACCOUNT_DELETED)
      await session.update(() => erasePlayer(session.sql, former.me.id));
  }
}
