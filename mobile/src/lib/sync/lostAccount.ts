import { ACCOUNT_DELETED, ACCOUNT_LOST } from '@tracker/core/account/signIn';
import { erasePlayer, readFormerPlayers } from '../../storage/formerPlayers';
import { fateOfAccount } from './calls';
import type { Ports } from './ports';
import type { Session } from './session';

/** The accounts that this player's email had before, of which something is left on this phone. */
export async function earlierAccounts({ sql, replica }: Session) {
  const { id, email } = replica.me;
  const players = await readFormerPlayers(sql);
  return players.filter(({ me }) => !!email && me.email === email && me.id !== id);
}

/** Offers the first earlier account that the server lost, and erases those that were deleted. */
export async function findLostAccount(ports: Ports, session: Session) {
  for (const earlier of await session.inTurn(() => earlierAccounts(session))) {
    const { id } = earlier.me;
    const fate = await fateOfAccount(ports, id);
    if (fate === ACCOUNT_LOST) return session.report({ lostAccount: earlier });
    if (fate === ACCOUNT_DELETED) await session.update(() => erasePlayer(session.sql, id));
  }
}
