import { WRITABLE_KINDS, isWritable, schemaOfWrite } from '@tracker/core/sync/kinds';
import type { Change, SyncAnswer, Write } from '@tracker/core/sync/protocol';
import type { Queued } from '../../storage/tables';
import { ChangedSinceError } from '../failures';
import type { RecordEdit } from './edits';
import { addressOf, type Overlay } from './overlay';
import type { Ports } from './ports';

/** The writes that make these edits, and the ids of the refused writes that they mend. */
export function writesFor(edits: RecordEdit[], overlay: Overlay, ports: Ports, signedInAt: string) {
  const added: Queued[] = [];
  const mended: string[] = [];
  const addedLast = new Map<string, Queued>();
  for (const { kind, op, undoes, ...edit } of edits) {
    const record = { ...schemaOfWrite(kind, op).parse(edit.record) };
    const address = addressOf({ kind, record });
    if (undoes && undoes.id !== overlay.lastWriteId(address)) throw new ChangedSinceError();
    const before = addedLast.get(address) ?? overlay.lastQueued(address);
    if (before?.refusal) mended.push(before.write.id);
    const seen = before?.refusal ? before.write.replaces : before?.write.id;
    // Dated like what it takes back, an undo also loses to a later change on another device.
    const at = undoes?.at ?? ports.now().toISOString();
    const write: Write = {
      id: ports.newId(),
      at,
      // With a slow clock, an edit made before the first pull would lose to an older one.
      ...(at < signedInAt && { notBefore: signedInAt }),
      timezone: ports.timezone(),
      kind,
      op,
      record,
      replaces: seen ?? overlay.serverVersion(address)?.write?.id ?? null,
    };
    const queued = { write, refusal: null };
    added.push(queued);
    addedLast.set(address, queued);
  }
  return { added, mended };
}

/**
 * The queued writes that an answer settles. A write leaves the queue only once the cursor has passed
 * its effect. Until then the row has no other copy here, and a restore could lose it unnoticed.
 */
export function settledBy({ changes, results, more }: SyncAnswer, overlay: Overlay) {
  const done = new Set<string>();
  const refused: { write: Write; refusal: string }[] = [];
  for (const change of changes) {
    const queued = change.write && overlay.queue.get(change.write.id);
    if (!queued) continue;
    const ids = overlay.queuedIds(addressOf(queued.write));
    for (const id of ids.slice(0, ids.indexOf(queued.write.id) + 1)) done.add(id);
  }
  for (const { id, status, error } of more ? [] : results) {
    const queued = overlay.queue.get(id);
    if (!queued) continue;
    const wasEditedSince = overlay.lastQueued(addressOf(queued.write)) !== queued;
    if (status === 'applied' || wasEditedSince) done.add(id);
    else refused.push({ write: queued.write, refusal: error?.message ?? 'It was refused.' });
  }
  return { done: [...done], refused };
}

// A kind from a newer version may refer to any that this one knows.
const rankOf = ({ kind }: Write) =>
  isWritable(kind) ? WRITABLE_KINDS.indexOf(kind) : WRITABLE_KINDS.length;

const writeBehind = ({ kind, op, record, write, createdAt }: Change): Write[] =>
  write ? [{ ...write, kind, op, record, replaces: null, createdAt: createdAt ?? undefined }] : [];

/**
 * The queue, led by the writes that made these versions, in an order in which a server can apply
 * them again. Those still queued from an earlier restore take their turn among them.
 */
export function givingBack(changes: Change[], { queue }: Overlay): Queued[] {
  const held = changes
    .flatMap(writeBehind)
    .filter(({ id }) => !queue.has(id))
    .map((write) => ({ write, refusal: null }));
  const queued = [...queue.values()];
  const givenBack = [...held, ...queued.filter(({ write }) => write.createdAt)].sort(
    ({ write: a }, { write: b }) => rankOf(a) - rankOf(b) || Date.parse(a.at) - Date.parse(b.at),
  );
  return [...givenBack, ...queued.filter(({ write }) => !write.createdAt)];
}
