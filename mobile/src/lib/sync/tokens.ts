import { problemOf } from '../failures';
import { asPlayer } from '../httpClient';
import { takeTurns } from '../turns';
import type { Ports } from './ports';
import { createScheduler } from './scheduler';

/** Stored as one value, so that a token can never meet another player's queue. */
export interface Credentials {
  token: string;
  userId: string;
  /** By the server's clock. */
  signedInAt?: string;
}

/** `toRevoke` holds the tokens of sign-outs that the server has yet to hear of. */
type Vaulted = Partial<Credentials> & { toRevoke: string[] };

/** The tokens in the secure store. */
export function createTokens(ports: Ports) {
  const { vault, http } = ports;
  const inTurn = takeTurns();
  const read = async (): Promise<Vaulted> => ({
    toRevoke: [],
    ...JSON.parse((await vault.read()) ?? '{}'),
  });

  const change = (next: (held: Vaulted) => Vaulted) =>
    inTurn(async () => {
      const held = next(await read());
      const isEmpty = !held.token && held.toRevoke.length === 0;
      await (isEmpty ? vault.clear() : vault.write(JSON.stringify(held)));
    });

  async function revokeAll() {
    for (const token of (await inTurn(read)).toRevoke) {
      await http.post('/auth/signout', {}, asPlayer(token)).catch((error: unknown) => {
        if (problemOf(error)?.status !== 401) throw error;
      });
      await change((held) => ({ ...held, toRevoke: held.toRevoke.filter((t) => t !== token) }));
    }
    return true;
  }

  return {
    async signedIn(): Promise<Credentials | null> {
      const { token, userId, signedInAt } = await inTurn(read);
      return token && userId ? { token, userId, signedInAt } : null;
    },
    keep: (credentials: Credentials) => change(({ toRevoke }) => ({ ...credentials, toRevoke })),
    /** Forgets the sign-in. The tokens that are still `live` wait to be revoked. */
    drop: (live: string[]) => change(({ toRevoke }) => ({ toRevoke: [...toRevoke, ...live] })),
    /** Tells the server of each sign-out, trying until it has heard. */
    createRevoker: () => createScheduler(ports, () => revokeAll().catch(() => false)),
  };
}
