import type { Reminder } from '@tracker/core/reminders/reminders';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PermissionNotice } from '@/components/notifications/PermissionNotice';
import { FormChoice, FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { askForNotifications } from '@/lib/notifications/permission';
import { put, recordsOf, saveRecords, useRecordList } from '@/store/records';
import { showToast } from '@/store/toast';
import { fieldsOf, REMINDER_TYPES, reminderForm } from './reminderForm';
import { WhenFields } from './WhenFields';

const TYPES = Object.entries(REMINDER_TYPES).map(([value, { label }]) => ({ value, label }));

const newReminder = (): Reminder => ({
  id: newId(),
  type: 'food',
  time: '08:00',
  weekdays: [],
  enabled: true,
});

const leave = () => goBack('/reminders');

export function ReminderEditor() {
  const { id = '', turnOn } = useLocalSearchParams<{ id?: string; turnOn?: string }>();
  const [saved] = useState(() => recordsOf('reminder').get(id));
  const [initial] = useState(() =>
    saved ? { ...saved, enabled: saved.enabled || Boolean(turnOn) } : newReminder(),
  );
  const form = useZodForm(reminderForm, fieldsOf(initial, useToday()), async (reminder) => {
    await saveRecords([put('reminder', reminder)]);
    if (reminder.enabled) await askForNotifications();
    showToast(reminder.enabled ? 'Reminder saved' : 'Reminder saved. It is still off.');
    leave();
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const habits = useRecordList('habit')
    .filter((habit) => !habit.archived || habit.id === saved?.habitId)
    .map((habit) => ({ value: habit.id, label: habit.name }));

  const edited = { kind: 'reminder', noun: 'reminder', saved, leave } as const;
  const deleteButton = useLeaveGuard(form.dirty && !form.busy, edited);

  return (
    <Screen
      title={saved ? 'Edit reminder' : 'New reminder'}
      backTo="/reminders"
      action={deleteButton}
      footer={<SubmitButton form={form} label="Save reminder" />}
    >
      <PermissionNotice />
      <FormChoice control={control} name="type" label="Remind me about" options={TYPES} />
      {type === 'custom' && (
        <FormField control={control} name="label" label="Label" placeholder="Take vitamins" />
      )}
      {type === 'habit' && (
        <FormChoice
          control={control}
          name="habitId"
          label="Linked habit"
          options={[{ value: '', label: 'All habits' }, ...habits]}
        />
      )}
      <WhenFields control={control} />
    </Screen>
  );
}
