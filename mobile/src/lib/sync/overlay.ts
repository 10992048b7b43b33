import { keyOf, type Kind, type RecordOf } from '@tracker/core/sync/kinds';
import { slotOf, type Queued, type StoredChange } from '../../storage/tables';
import { Shelf, type Records, type Shelved } from './shelf';

/** A record as screens see it. */
export type Saved<K extends Kind> = RecordOf<K> & {
  /** When the player first saved it. */
  createdAt: string;
  /** True until the server has it. */
  pending: boolean;
  /** The server's reason, if it refused the last change. */
  refusal: string | null;
};

export type RecordsByKind = { readonly [K in Kind]?: Records<Saved<K>> };

/** The server's records with the queued writes laid over them, so each shows once. */
export class Overlay {
  readonly confirmed = new Map<string, StoredChange>();
  lastPosition = 0;
  /** By write id, oldest first. */
  readonly queue = new Map<string, Queued>();
  readonly refused = new Map<string, Queued>();
  readonly lastQueued = new Map<string, Queued>();
  private readonly stale = new Map<string, { kind: string; record: object }>();
  private readonly shelves: Record<string, Shelf<Shelved>> = {};
  private views: RecordsByKind = {};

  confirm(change: StoredChange) {
    this.lastPosition = Math.max(this.lastPosition, change.position);
    const slot = slotOf(change);
    this.confirmed.set(slot, change);
    this.stale.set(slot, change);
  }

  /** Adds a write, or updates one that is queued. */
  enqueue(queued: Queued) {
    const slot = slotOf(queued.write);
    this.queue.set(queued.write.id, queued);
    if (queued.refusal !== null) this.refused.set(queued.write.id, queued);
    this.lastQueued.set(slot, queued);
    this.stale.set(slot, queued.write);
  }

  dequeue(writeId: string) {
    const queued = this.queue.get(writeId);
    if (!queued) return;
    const slot = slotOf(queued.write);
    this.queue.delete(writeId);
    this.refused.delete(writeId);
    if (this.lastQueued.get(slot) === queued) this.lastQueued.delete(slot);
    this.stale.set(slot, queued.write);
  }

  /** Only the kinds that changed get a new view, so other screens do not render again. */
  records() {
    const changed: typeof this.shelves = {};
    for (const [slot, { kind, record }] of this.stale) {
      const shelf = (changed[kind] ??= this.shelves[kind] ??= new Shelf());
      const key = keyOf(kind as Kind, record);
      shelf.set(key, this.visible(slot, shelf.get(key)));
    }
    this.stale.clear();
    const views = Object.entries(changed).map(([kind, shelf]) => [kind, shelf.view()]);
    this.views = { ...this.views, ...Object.fromEntries(views) };
    return this.views;
  }

  private visible(slot: string, shown?: Shelved) {
    const confirmed = this.confirmed.get(slot);
    const queued = this.lastQueued.get(slot);
    const deleteWasRefused = queued?.write.op === 'delete' && queued.refusal !== null;
    const latest = queued && !deleteWasRefused ? queued.write : confirmed;
    if (latest?.op !== 'put') return undefined;
    const savedAt = queued?.write.createdAt ?? queued?.write.at;
    return {
      ...latest.record,
      createdAt: confirmed?.createdAt ?? shown?.createdAt ?? savedAt ?? '',
      pending: queued !== undefined,
      refusal: queued?.refusal ?? null,
    };
  }
}
