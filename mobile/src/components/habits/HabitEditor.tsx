import { habitSchema } from '@tracker/core/habits/habits';
import { useLocalSearchParams } from 'expo-router';
import { FormChoice, FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { HABIT_ICONS, habitIcon, saveHabit } from '@/store/habits';
import { useRecords } from '@/store/records';

const habitForm = habitSchema.pick({ name: true, icon: true });

const ICONS = HABIT_ICONS.map((choice) => ({ ...choice, value: choice.icon }));

export function HabitEditor() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const saved = useRecords('habit').get(id);
  const form = useZodForm(
    habitForm,
    { name: saved?.name ?? '', icon: habitIcon(saved?.icon ?? '') },
    async (typed) => {
      await saveHabit({ id: saved?.id ?? newId(), archived: saved?.archived ?? false, ...typed });
      goBack('/habits');
    },
  );
  useLeaveGuard(form.dirty && !form.busy);
  return (
    <Screen
      title={saved ? 'Edit habit' : 'New habit'}
      backTo="/habits"
      footer={<SubmitButton form={form} label="Save habit" />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Walk for 20 minutes"
        autoFocus={!saved}
        onSubmitEditing={form.submit}
      />
      <FormChoice control={form.control} name="icon" label="Icon" options={ICONS} />
    </Screen>
  );
}
