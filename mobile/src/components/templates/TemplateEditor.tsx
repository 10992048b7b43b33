import { correctedItems } from '@tracker/core/food/corrections';
import { mealTemplateSchema, type MealItem } from '@tracker/core/food/entries';
import { helpingOf } from '@tracker/core/food/helpings';
import { kcalOf } from '@tracker/core/food/nutrients';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FieldError } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useKnownFoods } from '@/hooks/useKnownFoods';
import { useLogFlow } from '@/hooks/useLogFlow';
import { itemDetail, itemsSummary } from '@/lib/itemText';
import { kcalText } from '@/lib/nutrientText';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { useMealEntries } from '@/store/diary';
import { logTo } from '@/store/logFlow';
import { put, recordsOf, saveRecords } from '@/store/records';
import { showToast } from '@/store/toast';

const leave = () => goBack('/templates');

/** Edits the template in the address, or starts one from the flow's meal. */
export function TemplateEditor() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { flow, diaryMeal } = useLogFlow();
  const { date, meal } = diaryMeal;
  const [saved] = useState(() => recordsOf('mealTemplate').get(id));
  const fresh = { id: newId(), name: `My ${meal}`, items: useMealEntries(date, meal) };
  const form = useZodForm(mealTemplateSchema, saved ?? fresh, async (template) => {
    await saveRecords([put('mealTemplate', template)]);
    showToast(`${template.name} saved`);
    leave();
  });
  const edited = { kind: 'mealTemplate', noun: 'template', saved, leave } as const;
  const deleteButton = useLeaveGuard(form.dirty && !form.busy, edited);

  const { field, fieldState } = useController({ control: form.control, name: 'items' });
  const [known] = useKnownFoods();
  const items = correctedItems(field.value as MealItem[], known);

  /** A flow whose foods take the place of the item at `index`, or follow the last. */
  const logAt = (index: number) =>
    logTo({
      meal,
      list: {
        title: 'Add to the template',
        add: (added) =>
          field.onChange([...items.slice(0, index), ...added, ...items.slice(index + 1)]),
        editor: flow.href('/templates/edit', { id }),
      },
    });

  return (
    <Screen
      title={saved ? 'Edit template' : 'New template'}
      backTo="/templates"
      action={deleteButton}
      footer={<SubmitButton form={form} label="Save template" />}
    >
      <FormField control={form.control} name="name" label="Name" selectTextOnFocus />
      <SectionHeading title={items.length > 0 ? itemsSummary(items) : 'No foods yet'} />
      {items.length > 0 && (
        <CardList>
          {items.map((item, index) => (
            <ListRow
              key={index}
              title={item.name}
              detail={`${kcalText(kcalOf(item))} · ${itemDetail(item)}`}
              onPress={() => logAt(index).openPicker({ food: item, helping: helpingOf(item) })}
              trailing={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={`Remove ${item.name}`}
                  onPress={() => field.onChange(items.filter((_, other) => other !== index))}
                />
              }
            />
          ))}
        </CardList>
      )}
      <FieldError message={fieldState.error?.message} />
      <Button
        label="Add a food"
        icon="add"
        look="wash"
        onPress={() => logAt(items.length).open('/food/search')}
      />
    </Screen>
  );
}
