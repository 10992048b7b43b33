import { randomInt } from 'node:crypto';
import type { LocalDate } from '@tracker/core/dates';
import { keyFieldsOf, keyOf, type KeyOf, type Kind, type RecordOf } from '@tracker/core/sync/kinds';
import type { Database, RecordRow, UserRow } from '../db/tables';
import { localDayOf } from '../localDay';
import {
  insertCursorRange,
  selectRecord,
  selectSurviving,
  selectSurvivingOn,
  updateUser,
  upsertRecord,
} from './queries';
import { storedBytesOf } from './quota';

/** A surviving record. */
interface Held<K extends Kind> {
  key: string;
  record: RecordOf<K>;
  createdAt: number;
  /** The local day whose XP it counts towards; null if it earns none. */
  day: LocalDate | null;
}

/** When a record was made, and by which write. */
export type Origin = Pick<RecordRow, 'created_at' | 'day'> &
  Partial<Pick<RecordRow, 'write_id' | 'write_at' | 'write_timezone'>>;

// Each transaction numbers its changes from a random gap after the last. A database restored from
// a backup then never gives out the lost numbers again, and so can tell a cursor from before.
const WIDEST_SEQ_GAP = 2 ** 24;

const held = <K extends Kind>(row: Pick<RecordRow, 'key' | 'data' | 'created_at' | 'day'>) =>
  ({
    key: row.key,
    record: JSON.parse(row.data),
    createdAt: row.created_at,
    day: row.day,
  }) as Held<K>;

/** One player's account and records, locked for the length of a transaction. */
export class LockedPlayer {
  /** Change it freely: it is stored when the transaction ends. */
  readonly user: UserRow;
  /** How many records of each kind survive. */
  readonly counts: Partial<Record<Kind, number>>;
  /** The days, by kind, whose XP has to be worked out again. */
  readonly changedDays = new Map<Kind, Set<LocalDate>>();
  private readonly newRecords: { kind: Kind; record: object }[] = [];
  private firstSeq: number | null = null;

  constructor(
    readonly db: Database,
    readonly userBefore: Readonly<UserRow>,
    readonly now: number,
  ) {
    this.user = { ...userBefore };
    this.counts = JSON.parse(userBefore.record_counts);
  }

  get today() {
    return localDayOf(this.now, this.user.timezone);
  }

  /**
   * An id for a record that the server makes, unique in this account. Random ones do not compress,
   * and would be a sixth of a first pull.
   */
  newId() {
    const hex = this.nextSeq().toString(16).padStart(15, '0');
    return `00000000-0000-8000-8${hex.slice(0, 3)}-${hex.slice(3)}`;
  }

  /** The stored row, even of a deleted record. */
  async row(kind: Kind, key: string) {
    return (await selectRecord(this.db, { user_id: this.user.id, kind, key }))[0];
  }

  async get<K extends Kind>(kind: K, key: string) {
    const row = await this.row(kind, key);
    return row && !row.deleted ? held<K>(row) : undefined;
  }

  /** Only for kinds of which a player has few. */
  async all<K extends Kind>(kind: K) {
    return (await selectSurviving(this.db, { user_id: this.user.id, kind })).map(held<K>);
  }

  /** The records that count towards a day's XP, in the order they arrived. */
  async on<K extends Kind>(kind: K, day: LocalDate, most = Number.MAX_SAFE_INTEGER) {
    const rows = await selectSurvivingOn(this.db, { user_id: this.user.id, kind, day, most });
    return rows.map(held<K>);
  }

  /** Stores a record that the server makes. It belongs to today unless `origin` says otherwise. */
  async put<K extends Kind>(kind: K, record: RecordOf<K>, origin?: Origin) {
    const before = await this.row(kind, keyOf(kind, record));
    await this.store(
      kind,
      'put',
      record,
      before,
      origin ?? { created_at: this.now, day: this.today },
    );
  }

  async remove<K extends Kind>(kind: K, key: KeyOf<K>) {
    const before = await this.row(kind, keyOf(kind, key));
    if (before && !before.deleted) await this.store(kind, 'delete', key, before, before);
  }

  /** Replaces the row `before`, as read in this transaction, with a new version. */
  async store(
    kind: Kind,
    op: 'put' | 'delete',
    record: object,
    before: RecordRow | undefined,
    origin: Origin,
  ) {
    const seq = this.nextSeq();
    const key = keyOf(kind, record);
    const version = {
      data: JSON.stringify(op === 'put' ? record : keyFieldsOf(kind, record)),
      deleted: op === 'put' ? (0 as const) : (1 as const),
      seq,
      created_at: origin.created_at,
      day: origin.day,
      write_id: origin.write_id ?? null,
      write_at: origin.write_at ?? null,
      write_timezone: origin.write_timezone ?? null,
    };
    await upsertRecord(this.db, { user_id: this.user.id, kind, key, first_seq: seq, ...version });

    this.user.stored_bytes += storedBytesOf(version) - storedBytesOf(before);
    if (op === 'put' && !before) this.newRecords.push({ kind, record });
    this.counts[kind] = (this.counts[kind] ?? 0) + (before?.deleted ?? 1) - version.deleted;
    for (const day of [before?.day, origin.day]) if (day) this.markChanged(kind, day);
  }

  /** The records of a kind that this transaction has created. */
  added<K extends Kind>(kind: K) {
    return this.newRecords
      .filter((each) => each.kind === kind)
      .map(({ record }) => record as RecordOf<K>);
  }

  markChanged(kind: Kind, day: LocalDate) {
    this.changedDays.set(kind, (this.changedDays.get(kind) ?? new Set<LocalDate>()).add(day));
  }

  private nextSeq() {
    this.user.cursor += this.firstSeq === null ? randomInt(1, WIDEST_SEQ_GAP) : 1;
    this.firstSeq ??= this.user.cursor;
    return this.user.cursor;
  }

  /** Stores what has changed of the account. */
  async flush() {
    const { db, user, userBefore, firstSeq } = this;
    if (firstSeq !== null) {
      await insertCursorRange(db, { user_id: user.id, first_seq: firstSeq, last_seq: user.cursor });
    }
    user.record_counts = JSON.stringify(this.counts);
    const columns = Object.keys(user) as (keyof UserRow)[];
    const changed = columns.filter((column) => user[column] !== userBefore[column]);
    if (changed.length > 0) await updateUser(db, user, changed);
  }
}
