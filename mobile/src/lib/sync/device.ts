import { createStore } from 'zustand/vanilla';
import { createAccountActions } from './accountActions';
import { authorize } from './authorize';
import type { Edit } from './edits';
import { addressOf } from './overlay';
import type { Ports } from './ports';
import type { Replica } from './replica';
import { createSessions } from './sessions';
import { NO_PLAYER, type DeviceState } from './state';

/** The sync engine as the app sees it: one store to read, and the actions that change it. */
export function createDevice(ports: Ports) {
  const store = createStore<DeviceState>(() => ({
    ...NO_PLAYER,
    status: 'starting',
    startFailure: null,
    me: null,
    offline: false,
  }));
  const sessions = createSessions(ports, store);
  authorize(ports.http, sessions);

  async function edit(work: (replica: Replica) => Promise<void>) {
    const { session, syncer } = sessions.required();
    await session.update(work);
    if (session.replica.unsentCount > 0) ports.afterDrawing(syncer.request);
  }

  return {
    store,
    start: sessions.start,
    stop: sessions.stop,
    signInWith: sessions.signInWith,
    ...createAccountActions(ports, sessions),

    /** Resolves once the edits are on disk and on screen; the server gets them afterwards. */
    save: (edits: Edit[]) => edit((replica) => replica.save(edits)),
    retryRefused: (writeId: string) => edit((replica) => replica.retry(writeId)),
    discardRefused: (writeId: string) => edit((replica) => replica.discard(writeId)),

    /** Ties edits to their records as they are now, so that they never replace a later change. */
    asUndo(edits: Edit[]): Edit[] {
      const overlay = sessions.current()?.session.replica.overlay;
      const at = ports.now().toISOString();
      return edits.map((each) =>
        each.op === 'draft'
          ? each
          : { ...each, undoes: { id: overlay?.lastWriteId(addressOf(each)) ?? null, at } },
      );
    },

    /** The older records on disk, while a player is signed in. */
    history: () => sessions.current()?.history,

    /** Resolves to whether the phone is now up to date. Never rejects. */
    async syncNow() {
      const [isSynced] = await Promise.all([
        sessions.current()?.syncer.request(),
        sessions.revokeNow(),
      ]);
      return isSynced ?? false;
    },
  };
}
