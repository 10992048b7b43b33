import type { Reminder } from '@tracker/core/reminders/reminders';
import { showFailure, showToast } from '@/components/ui/Toast';
import { put, remove, saveRecords } from '@/store/records';

export async function deleteReminder(reminder: Reminder) {
  await saveRecords([remove('reminder', { id: reminder.id })]);
  const undo = () => void saveRecords([put('reminder', reminder)]).catch(showFailure);
  showToast('Reminder deleted', { action: { label: 'Undo', onPress: undo } });
}
