import { isKnownKind, keyOf, type Kind, type RecordOf } from '@tracker/core/sync/kinds';
import type { Change } from '@tracker/core/sync/protocol';
import type { Queued } from '../../storage/tables';
import { RecordIndex, type Indexed, type Records } from './recordIndex';

/** A record as screens see it. */
export type Saved<K extends Kind> = RecordOf<K> & {
  /** When the player first saved it. */
  createdAt: string;
  /** When the player last saved it. */
  changedAt: string;
  /** True until the server has it. */
  pending: boolean;
  /** The server's reason, if it refused the last change. */
  refusal: string | null;
};

export type RecordsByKind = { readonly [K in Kind]?: Records<Saved<K>> };

interface OfRecord {
  kind: string;
  record: object;
}

/** Names one record among all kinds. Of a kind from a newer version, any field may be the key. */
export const addressOf = ({ kind, record }: OfRecord) =>
  `${kind}/${isKnownKind(kind) ? keyOf(kind, record) : JSON.stringify(record)}`;

/** The server's records with the queued writes laid over them, so each shows once. */
export class Overlay {
  /** By write id, oldest first. */
  readonly queue = new Map<string, Queued>();
  readonly refused = new Map<string, Queued>();
  // These four are by address.
  private readonly confirmed = new Map<string, Change>();
  private readonly previewed = new Map<string, Change>();
  private readonly writeIds = new Map<string, string[]>();
  private readonly stale = new Map<string, OfRecord>();
  private readonly indexes: Partial<Record<Kind, RecordIndex<Indexed>>> = {};
  private views: RecordsByKind = {};

  serverVersion(address: string) {
    return this.previewed.get(address) ?? this.confirmed.get(address);
  }

  /** The ids of the writes that are queued for a record, oldest first. */
  queuedIds(address: string): readonly string[] {
    return this.writeIds.get(address) ?? [];
  }

  lastQueued(address: string) {
    return this.queue.get(this.queuedIds(address).at(-1) ?? '');
  }

  /** The id of the write behind what a screen shows of a record. */
  lastWriteId(address: string) {
    return (this.lastQueued(address) ?? this.serverVersion(address))?.write?.id ?? null;
  }

  confirm(change: Change) {
    const address = this.touch(change);
    this.previewed.delete(address);
    this.confirmed.set(address, change);
  }

  /** Adds records from the disk. Each goes behind the others of its day, to take the disk's order. */
  recall(changes: Change[]) {
    for (const change of changes) {
      const { kind, record } = change;
      if (isKnownKind(kind)) this.indexes[kind]?.set(keyOf(kind, record), undefined);
      this.confirmed.set(this.touch(change), change);
    }
    this.records();
  }

  /** Shows these ahead of their turn in a pull, in place of the last such. They are never stored. */
  preview(changes: Change[]) {
    for (const change of this.previewed.values()) this.touch(change);
    this.previewed.clear();
    for (const change of changes) this.previewed.set(this.touch(change), change);
  }

  /** Adds a write, or updates one that is queued. */
  enqueue(queued: Queued) {
    const { id } = queued.write;
    const address = this.touch(queued.write);
    if (!this.queue.has(id)) this.writeIds.set(address, [...this.queuedIds(address), id]);
    this.queue.set(id, queued);
    if (queued.refusal !== null) this.refused.set(id, queued);
  }

  dequeue(writeId: string) {
    const queued = this.queue.get(writeId);
    if (!queued) return;
    const address = this.touch(queued.write);
    this.queue.delete(writeId);
    this.refused.delete(writeId);
    const others = this.queuedIds(address).filter((id) => id !== writeId);
    if (others.length > 0) this.writeIds.set(address, others);
    else this.writeIds.delete(address);
  }

  /** Only the kinds that changed get a new view, so other screens do not render again. */
  records() {
    const changed = new Map<Kind, RecordIndex<Indexed>>();
    for (const [address, { kind, record }] of this.stale) {
      if (!isKnownKind(kind)) continue;
      const index = (this.indexes[kind] ??= new RecordIndex());
      const key = keyOf(kind, record);
      index.set(key, this.visible(address, index.get(key)));
      changed.set(kind, index);
    }
    this.stale.clear();
    for (const [kind, index] of changed) this.views = { ...this.views, [kind]: index.view() };
    return this.views;
  }

  private touch(changed: OfRecord) {
    const address = addressOf(changed);
    this.stale.set(address, changed);
    return address;
  }

  private visible(address: string, shown?: Indexed) {
    const held = this.serverVersion(address);
    const queued = this.lastQueued(address);
    const deleteWasRefused = queued?.write.op === 'delete' && queued.refusal !== null;
    const latest = queued && !deleteWasRefused ? queued.write : held;
    if (latest?.op !== 'put') return undefined;
    const savedAt = queued?.write.createdAt ?? queued?.write.at;
    const createdAt = held?.createdAt ?? shown?.createdAt ?? savedAt ?? '';
    return {
      ...latest.record,
      createdAt,
      changedAt: (queued ?? held)?.write?.at ?? createdAt,
      pending: queued !== undefined,
      refusal: queued?.refusal ?? null,
    };
  }
}
