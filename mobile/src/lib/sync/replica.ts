import type { User } from '@tracker/core/account/user';
import { WRITABLE_KINDS, schemaOfWrite } from '@tracker/core/sync/kinds';
import {
  LARGEST_BODY_BYTES,
  type SyncAnswer,
  type Write,
  type WriteResult,
} from '@tracker/core/sync/protocol';
import { inTransaction, type Sql } from '../../storage/database';
import * as tables from '../../storage/tables';
import { slotOf, type Queued, type StoredPlayer } from '../../storage/tables';
import type { Edit } from './edits';
import { Overlay } from './overlay';
import type { Ports } from './ports';

// A character takes up to three bytes, and the rest of the request needs room too.
const LONGEST_BATCH_TEXT = LARGEST_BODY_BYTES / 4;

/**
 * One player's records and write queue. Each change is committed to the database before it is
 * made in memory, so what a screen shows as saved is on disk. Calls must not overlap.
 */
export class Replica {
  me: User;
  cursor: number;
  drafts: Record<string, unknown>;
  overlay = new Overlay();

  constructor(
    private readonly sql: Sql,
    private readonly ports: Pick<Ports, 'now' | 'timezone' | 'newId'>,
    stored: StoredPlayer,
    private readonly signedInAt = '',
  ) {
    this.me = stored.me;
    this.cursor = stored.cursor;
    this.drafts = stored.drafts;
    for (const change of stored.changes) this.overlay.confirm(change);
    for (const queued of stored.queue) this.overlay.enqueue(queued);
  }

  /** Saves all of the edits or none. */
  async save(edits: Edit[]) {
    const drafts = edits.filter((edit) => edit.op === 'draft');
    const added: Queued[] = [];
    const mended: string[] = [];
    const addedLast = new Map<string, Queued>();
    for (const edit of edits) {
      if (edit.op === 'draft') continue;
      const record = { ...schemaOfWrite(edit.kind, edit.op).parse(edit.record) };
      const slot = slotOf({ kind: edit.kind, record });
      const before = addedLast.get(slot) ?? this.overlay.lastQueued.get(slot);
      if (before?.refusal) mended.push(before.write.id);
      const seen = before?.refusal ? before.write.replaces : before?.write.id;
      const at = this.ports.now().toISOString();
      const write: Write = {
        id: this.ports.newId(),
        at,
        // With a slow clock, an edit made before the first pull would lose to an older one.
        ...(at < this.signedInAt && { notBefore: this.signedInAt }),
        timezone: this.ports.timezone(),
        kind: edit.kind,
        op: edit.op,
        record,
        replaces: seen ?? this.overlay.confirmed.get(slot)?.write?.id ?? null,
      };
      const queued = { write, refusal: null };
      added.push(queued);
      addedLast.set(slot, queued);
    }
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
    for (const writeId of mended) this.overlay.dequeue(writeId);
    for (const queued of added) this.overlay.enqueue(queued);
    for (const { name, value } of drafts) this.drafts = { ...this.drafts, [name]: value };
  }

  /** The oldest writes that fit one request. */
  nextBatch(most: number) {
    const batch: Write[] = [];
    let length = 0;
    for (const { write, refusal } of this.overlay.queue.values()) {
      if (refusal !== null) continue;
      length += JSON.stringify(write).length;
      if (batch.length === most || (batch.length > 0 && length > LONGEST_BATCH_TEXT)) break;
      batch.push(write);
    }
    return batch;
  }

  async absorb({ changes, cursor, me, more, results }: SyncAnswer) {
    // A write leaves the queue only once the cursor has passed its effect. Until then the row has
    // no other copy here, and a restore of the server could lose it unnoticed.
    const { done, refused } = this.sortResults(more ? [] : results);
    const isNews = cursor !== this.cursor || JSON.stringify(me) !== JSON.stringify(this.me);
    if (!isNews && results.length === 0) return;
    let { lastPosition } = this.overlay;
    const placed = changes.map((change) => ({
      position: this.overlay.confirmed.get(slotOf(change))?.position ?? ++lastPosition,
      ...change,
    }));
    await inTransaction(this.sql, async () => {
      await tables.storeAccount(this.sql, me, cursor);
      await tables.storeChanges(this.sql, placed);
      await tables.removeFromQueue(this.sql, done);
      for (const { write, refusal } of refused) {
        await tables.storeRefusal(this.sql, write.id, refusal);
      }
    });
    this.me = me;
    this.cursor = cursor;
    for (const change of placed) this.overlay.confirm(change);
    for (const writeId of done) this.overlay.dequeue(writeId);
    for (const queued of refused) this.overlay.enqueue(queued);
  }

  private sortResults(results: WriteResult[]) {
    const done: string[] = [];
    const refused: { write: Write; refusal: string }[] = [];
    for (const { id, status, error } of results) {
      const queued = this.overlay.queue.get(id);
      if (!queued) continue;
      const wasEditedSince = this.overlay.lastQueued.get(slotOf(queued.write)) !== queued;
      if (status === 'applied' || wasEditedSince) done.push(id);
      else refused.push({ write: queued.write, refusal: error?.message ?? 'It was refused.' });
    }
    return { done, refused };
  }

  async setMe(me: User) {
    await tables.storeAccount(this.sql, me, this.cursor);
    this.me = me;
  }

  async discard(writeId: string) {
    if (!this.overlay.queue.get(writeId)?.refusal) return;
    await tables.removeFromQueue(this.sql, [writeId]);
    this.overlay.dequeue(writeId);
  }

  /** Queues a refused write under a new id, since the server remembers its answer to the old. */
  async retry(writeId: string) {
    const refused = this.overlay.queue.get(writeId);
    if (!refused?.refusal) return;
    const again = { write: { ...refused.write, id: this.ports.newId() }, refusal: null };
    await inTransaction(this.sql, async () => {
      await tables.removeFromQueue(this.sql, [writeId]);
      await tables.appendToQueue(this.sql, this.me.id, [again]);
    });
    this.overlay.dequeue(writeId);
    this.overlay.enqueue(again);
  }

  /**
   * After the server was restored from a backup: queues the write behind every record held here,
   * of which the server skips those it has, and starts the pull again.
   */
  async startOver() {
    const held: Write[] = [];
    for (const { kind, op, record, write, createdAt } of this.overlay.confirmed.values()) {
      if (!write || this.overlay.queue.has(write.id)) continue;
      held.push({ ...write, kind, op, record, replaces: null, createdAt: createdAt ?? undefined });
    }
    const rank = (write: Write) => WRITABLE_KINDS.findIndex((kind) => kind === write.kind);
    held.sort((a, b) => rank(a) - rank(b) || Date.parse(a.at) - Date.parse(b.at));
    const queue = [
      ...held.map((write) => ({ write, refusal: null })),
      ...this.overlay.queue.values(),
    ];
    await inTransaction(this.sql, async () => {
      await tables.clearCopy(this.sql);
      await tables.storeAccount(this.sql, this.me, 0);
      await tables.removeFromQueue(this.sql, [...this.overlay.queue.keys()]);
      await tables.appendToQueue(this.sql, this.me.id, queue);
    });
    this.cursor = 0;
    this.overlay = new Overlay();
    for (const queued of queue) this.overlay.enqueue(queued);
  }
}
