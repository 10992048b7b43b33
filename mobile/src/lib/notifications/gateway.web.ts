import { instantOf } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { addNotice, clearNotices } from './notices';
import type { PlannedAlarm, PushGateway } from './PushGateway';

let planned: PlannedAlarm[] = [];

/** A page can schedule nothing, so an alarm shows as a notice when the next plan finds it due. */
export const pushGateway: PushGateway = {
  register: async () => `local:${newId()}`,
  permission: async () => 'inApp',
  askPermission: async () => 'inApp',
  present: async (id, message) => addNotice(id, message),
  async schedule(alarms) {
    for (const { reminder, message, next } of planned) {
      if (instantOf(next) <= Date.now()) addNotice(reminder.id, message);
    }
    planned = alarms;
  },
  async clear() {
    planned = [];
    clearNotices();
  },
  // A notice handles its own tap.
  onTap: () => () => {},
};
