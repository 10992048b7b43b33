import type { User } from '@tracker/core/account/user';
import type { Queued } from '../../storage/tables';
import type { RecordsByKind } from './overlay';

export interface DeviceState {
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  /** Why the phone's database did not open. */
  startFailure: unknown;
  /** Outlasts signing out, for screens that are still closing. */
  me: User | null;
  records: RecordsByKind;
  drafts: Record<string, unknown>;
  /** The server could not be reached at the last try. */
  offline: boolean;
  /** Why the last sync failed, when the connection was not the cause. */
  syncFailure: string | null;
  /** False from signing in until the player's history has arrived. */
  hasPulled: boolean;
  /** The share of a long pull that has arrived; null when none is under way. */
  pullProgress: number | null;
  unsentCount: number;
  refused: Queued[];
}

export const NO_PLAYER = {
  records: {},
  drafts: {},
  syncFailure: null,
  hasPulled: false,
  pullProgress: null,
  unsentCount: 0,
  refused: [],
} satisfies Partial<DeviceState>;
