import type { StoreApi } from 'zustand/vanilla';
import type { Sql } from '../../storage/database';
import { StorageError } from '../failures';
import type { InTurn } from '../turns';
import type { Replica } from './replica';
import { NO_PLAYER, type DeviceState } from './state';

export const signedOut = () => new Error('You are signed out. Sign in to go on.');

/** One sign-in's hold on the database and the screen. Once closed, its late work reaches neither. */
export class Session {
  isOpen = true;
  hasSoughtLostAccount = false;

  constructor(
    readonly token: string,
    readonly replica: Replica,
    readonly sql: Sql,
    readonly inTurn: InTurn,
    private readonly store: StoreApi<DeviceState>,
  ) {}

  /** Changes the player's database and shows it, unless they have left by the time its turn comes. */
  update(work: (replica: Replica) => Promise<unknown>, alongside?: Partial<DeviceState>) {
    return this.inTurn(async () => {
      if (!this.isOpen) throw signedOut();
      await work(this.replica).catch(StorageError.rethrow);
      this.publish(() => alongside);
    });
  }

  /** Shows the replica as it is now, and whatever comes alongside, in one step. */
  publish(alongside?: (shown: DeviceState) => Partial<DeviceState> | undefined) {
    if (!this.isOpen) return;
    const { account, overlay, drafts, unsentCount, recentFrom } = this.replica;
    this.store.setState((shown) => ({
      ...alongside?.(shown),
      status: 'signedIn',
      me: account.me,
      hasPulled: account.hasPulled,
      records: overlay.records(),
      recentFrom,
      drafts,
      unsentCount,
      refused: overlay.refused.size > 0 ? [...overlay.refused.values()] : NO_PLAYER.refused,
    }));
  }

  report(status: Partial<DeviceState>) {
    if (this.isOpen) this.store.setState(status);
  }
}
