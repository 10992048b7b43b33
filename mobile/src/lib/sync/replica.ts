import type { User } from '@tracker/core/account/user';
import { shiftDate, type LocalDate } from '@tracker/core/dates';
import { KINDS, PILES_UP, keyOf } from '@tracker/core/sync/kinds';
import type { SyncAnswer, Write } from '@tracker/core/sync/protocol';
import { inTransaction, type Sql } from '../../storage/database';
import { handOver } from '../../storage/formerPlayers';
import * as records from '../../storage/recordsTable';
import * as tables from '../../storage/tables';
import type { Edit, RecordEdit } from './edits';
import { addressOf, Overlay } from './overlay';
import type { Ports } from './ports';
import { dateOf } from './recordIndex';
import { inheritingSettings, keepingNewerSettings } from './settings';
import { givingBack, settledBy, writesFor } from './writes';

const RECENT_DAYS = 35;

/**
 * One player's records and write queue. Each change is committed to the database before it is
 * made in memory, so what a screen shows as saved is on disk. Calls must not overlap.
 */
export class Replica {
  drafts: Record<string, unknown> = {};
  overlay = new Overlay();
  /** Of the kinds that pile up, records from before this date stay on disk until asked for. */
  readonly recentFrom: LocalDate;

  constructor(
    private readonly sql: Sql,
    private readonly ports: Ports,
    public account: tables.Account,
    private readonly signedInAt = '',
  ) {
    this.recentFrom = shiftDate(ports.now().toISOString().slice(0, 10), -RECENT_DAYS);
  }

  get me() {
    return this.account.me;
  }

  get unsentCount() {
    return this.overlay.queue.size - this.overlay.refused.size;
  }

  async open() {
    const recent = await records.readSince(
      this.sql,
      KINDS.map((kind) => [kind, PILES_UP[kind] ? this.recentFrom : '']),
    );
    this.overlay.recall(recent);
    await this.readUnsent();
  }

  private async readUnsent() {
    const queue = await tables.readQueue(this.sql, this.me.id);
    this.drafts = await tables.readDrafts(this.sql, this.me.id);
    this.replaceQueued([...this.overlay.queue.keys()], queue);
  }

  private replaceQueued(writeIds: string[], added: tables.Queued[]) {
    for (const writeId of writeIds) this.overlay.dequeue(writeId);
    for (const queued of added) this.overlay.enqueue(queued);
  }

  /** A write names the version that it replaces, so an old one has to be in memory. */
  private async recallEdited(edits: RecordEdit[]) {
    const unread = edits
      .filter(({ kind, record }) => PILES_UP[kind] && dateOf(record) < this.recentFrom)
      .filter((edit) => !this.overlay.serverVersion(addressOf(edit)))
      .map(({ kind, record }): [string, string] => [kind, keyOf(kind, record)]);
    if (unread.length > 0) this.overlay.recall(await records.readByKey(this.sql, unread));
  }

  /** Saves all of the edits or none. */
  async save(edits: Edit[]) {
    const drafts = edits.filter((edit) => edit.op === 'draft');
    const ofRecords = edits.filter((edit) => edit.op !== 'draft');
    await this.recallEdited(ofRecords);
    const { added, mended } = writesFor(ofRecords, this.overlay, this.ports, this.signedInAt);
    const append = () => tables.appendToQueue(this.sql, this.me.id, added);
    // One statement is a transaction by itself, and the screen waits for two calls fewer.
    if (mended.length + drafts.length === 0) await append();
    else {
      await inTransaction(this.sql, async () => {
        await tables.removeFromQueue(this.sql, mended);
        await append();
        for (const { name, value } of drafts) {
          await tables.storeDraft(this.sql, this.me.id, name, value);
        }
      });
    }
    this.replaceQueued(mended, added);
    for (const { name, value } of drafts) this.drafts = { ...this.drafts, [name]: value };
  }

  /** The oldest writes that fit a count and a length of text, and at least one. */
  nextBatch(most: number, longest: number) {
    const batch: Write[] = [];
    let length = 0;
    for (const { write, refusal } of this.overlay.queue.values()) {
      if (refusal !== null) continue;
      length += JSON.stringify(write).length;
      if (batch.length === most || (batch.length > 0 && length > longest)) break;
      batch.push(write);
    }
    return batch;
  }

  async absorb(answer: SyncAnswer) {
    const { changes, cursor, more, preview } = answer;
    const { done, refused } = settledBy(answer, this.overlay);
    const me = keepingNewerSettings(answer.me, this.me);
    const account = { me, cursor, hasPulled: this.account.hasPulled || !more };
    const isNews = JSON.stringify(account) !== JSON.stringify(this.account);
    if (isNews || done.length + refused.length > 0) {
      await inTransaction(this.sql, async () => {
        await tables.storeAccount(this.sql, account);
        await records.storeChanges(this.sql, changes);
        await tables.removeFromQueue(this.sql, done);
        for (const { write, refusal } of refused) {
          await tables.storeRefusal(this.sql, write.id, refusal);
        }
      });
      this.account = account;
    }
    if (preview || !more) this.overlay.preview(preview ?? []);
    for (const change of changes) this.overlay.confirm(change);
    this.replaceQueued(done, refused);
  }

  async setMe(me: User) {
    const account = { ...this.account, me };
    await tables.storeAccount(this.sql, account);
    this.account = account;
  }

  async discard(writeId: string) {
    if (!this.overlay.refused.has(writeId)) return;
    await tables.removeFromQueue(this.sql, [writeId]);
    this.overlay.dequeue(writeId);
  }

  /** Queues a refused write under a new id, since the server remembers its answer to the old. */
  async retry(writeId: string) {
    const refused = this.overlay.refused.get(writeId);
    if (!refused) return;
    const again = { write: { ...refused.write, id: this.ports.newId() }, refusal: null };
    await inTransaction(this.sql, async () => {
      await tables.removeFromQueue(this.sql, [writeId]);
      await tables.appendToQueue(this.sql, this.me.id, [again]);
    });
    this.replaceQueued([writeId], [again]);
  }

  /**
   * After the server was restored from a backup: queues the write behind every record held here,
   * of which the server skips those it has, and starts the pull again.
   */
  async startOver() {
    const queue = givingBack(await records.readAll(this.sql), this.overlay);
    const account = { me: this.me, cursor: 0, hasPulled: false };
    await inTransaction(this.sql, async () => {
      await tables.clearCopy(this.sql);
      await tables.storeAccount(this.sql, account);
      await tables.removeFromQueue(this.sql, [...this.overlay.queue.keys()]);
      await tables.appendToQueue(this.sql, this.me.id, queue);
    });
    this.account = account;
    this.overlay = new Overlay();
    this.replaceQueued([], queue);
  }

  /** Takes over the queue, drafts and settings of an account that the server has lost. */
  async inherit(lost: User) {
    const account = { ...this.account, me: inheritingSettings(this.me, lost) };
    await inTransaction(this.sql, async () => {
      await handOver(this.sql, lost.id, this.me.id);
      await tables.storeAccount(this.sql, account);
    });
    this.account = account;
    await this.readUnsent();
  }
}
