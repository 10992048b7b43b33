import type { User } from '@tracker/core/account/user';
import type { LocalDate } from '@tracker/core/dates';
import type { InboxItem } from '@tracker/core/social/inbox';
import type { FormerPlayer } from '../../storage/formerPlayers';
import type { Queued } from '../../storage/tables';
import type { RecordsByKind } from './overlay';
import type { Span } from './spans';

export interface SyncStatus {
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
  /** What waited in the server's inbox at the last look. */
  inbox: InboxItem[];
  /** How far this device's clock is ahead of the server's, to the nearest day. */
  daysAhead: number;
  /** An earlier account of this email that the server has lost, and whose records are here. */
  lostAccount: FormerPlayer | null;
}

export interface DeviceState extends SyncStatus {
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  /** Why the phone's database did not open. */
  startFailure: unknown;
  /** Outlasts signing out, for screens that are still closing. */
  me: User | null;
  /** Of the kinds that pile up, at least those since `recentFrom` and those that were `recalled`. */
  records: RecordsByKind;
  recentFrom: LocalDate;
  recalled: Span[];
  drafts: Record<string, unknown>;
}

export const NO_PLAYER = {
  records: {},
  recentFrom: '',
  recalled: [],
  drafts: {},
  syncFailure: null,
  hasPulled: false,
  pullProgress: null,
  unsentCount: 0,
  refused: [],
  inbox: [],
  daysAhead: 0,
  lostAccount: null,
} satisfies Partial<DeviceState>;
