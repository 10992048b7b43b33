import type { LocalDate } from '@tracker/core/dates';
import type { LockedPlayer } from './lockedPlayer';

/** What a kind of record needs beyond its schema and its award. Most need nothing. */
export interface Rule<Value> {
  /** Throws a refusal for a put that must not be stored. It changes nothing. */
  check?(
    player: LockedPlayer,
    record: Value,
    write: { previous: Value | undefined; actedOn: LocalDate[] },
  ): Promise<void>;
  /** What `afterChange` stores for the record outside the table of records. */
  derivedBytes?(record: Value | undefined): number;
  /** Keeps derived records in step. It never refuses. */
  afterChange?(
    player: LockedPlayer,
    before: Value | undefined,
    after: Value | undefined,
  ): Promise<void>;
}
