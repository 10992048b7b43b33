import { randomUUID } from 'node:crypto';
import { put } from '../../mobile/src/lib/sync/edits';
import { foodEntry } from '../../server/src/__tests__/support/writes';
import { adapterFor, serve } from './network';
import { createPhone } from './phone';

/** A signed-in, synced phone. Set `link.answer` to get between it and `link.server`. */
export async function connectedPhone(server, { token }, options = {}) {
  const link = { server, sent: [], answer: (request, forward) => forward() };
  const adapter = adapterFor((request) => {
    link.sent.push(request);
    return link.answer(request, () => serve(link.server.app, request));
  });
  const phone = createPhone({ server: adapter, now: () => new Date(server.now), ...options });
  await phone.restart();
  await phone.device.signInWith(token);
  await phone.device.syncNow();
  return Object.assign(phone, {
    link,
    goOffline: () => void (link.answer = () => null),
    goOnline: () => void (link.answer = (request, forward) => forward()),
    log: (...names) =>
      phone.device.save(names.map((name) => put('foodEntry', foodEntry({ name })))),
    foods: () => namesOf([...(phone.state().records.foodEntry?.values() ?? [])]),
  });
}

export const namesOf = (records) => records.map(({ name }) => name).sort();

export const manyNames = (length) => Array.from({ length }, () => randomUUID());
