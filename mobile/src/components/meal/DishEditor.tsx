import { optionalTypedAmount } from '@tracker/core/amounts';
import { correctedDish, figuresOfDish } from '@tracker/core/food/dishes';
import { fromOwnFood, ownFoodSchema } from '@tracker/core/food/entries';
import { defaultHelping } from '@tracker/core/food/helpings';
import { rowsOfItems, rowsOfParts } from '@tracker/core/food/mealRows';
import {
  cookedGramsSchema,
  saysYield,
  servingsMadeSchema,
  servingsStatedIn,
  titleStatedIn,
  YIELD_NEEDED,
} from '@tracker/core/food/recipe';
import { carryHelping } from '@tracker/core/food/remeasure';
import { editableNumber, formatCount } from '@tracker/core/format';
import { dotted } from '@tracker/core/text';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SearchStatus } from '@/components/search/SearchStatus';
import { FormField, SubmitButton, useZodForm } from '@/components/ui/Form';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useKnownFoods } from '@/hooks/useKnownFoods';
import { useLineReading } from '@/hooks/useLineReading';
import { useLogFlow } from '@/hooks/useLogFlow';
import { useMealRows } from '@/hooks/useMealRows';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { kcalText } from '@/lib/nutrientText';
import { dishDrafts } from '@/store/dishDraft';
import { put, recordsOf, saveRecords } from '@/store/records';
import { showToast } from '@/store/toast';
import { Inert } from './Inert';
import { MealCard } from './MealCard';

const typedYieldSchema = z.object({
  servings: optionalTypedAmount(servingsMadeSchema),
  cookedGrams: optionalTypedAmount(cookedGramsSchema, { whole: true }),
});
const dishFormSchema = typedYieldSchema
  .extend({ name: ownFoodSchema.shape.name })
  .refine(saysYield, YIELD_NEEDED);

const leave = () => goBack('/food/own');

/** Edits the dish in the address, or starts one: from the flow's meal card, if it has one. */
export function DishEditor() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { flow } = useLogFlow();
  const [known] = useKnownFoods();
  const [saved] = useState(() => recordsOf('ownFood').get(id));
  const [draft] = useState(() => (saved ? undefined : dishDrafts.get(flow)));
  const recipe = saved && correctedDish(saved, known).recipe;

  const [text, setText] = useState(draft?.text ?? '');
  const context = { known, recipe: true };
  const line = useLineReading(text, context);
  const earlier = draft?.rows ?? rowsOfItems(id, recipe?.ingredients ?? []);
  const card = useMealRows([...earlier, ...rowsOfParts(line.parts)], text, draft?.changes);

  const opening = {
    name: saved?.name ?? titleStatedIn(draft?.text ?? '') ?? '',
    servings: editableNumber(recipe?.servings ?? servingsStatedIn(draft?.text ?? '')),
    cookedGrams: editableNumber(recipe?.cookedGrams),
  };
  const form = useZodForm(dishFormSchema, opening, async ({ name, ...made }) => {
    if (line.refusal) throw new Error(line.refusal);
    const ingredients = await card.settle();
    if (!ingredients) return;
    const dish = { ...figuresOfDish({ ...made, ingredients }), name, id: saved?.id ?? newId() };
    await saveRecords([put('ownFood', dish)]);

    const food = fromOwnFood(dish);
    const { picked } = flow.store.getState();
    if (draft) {
      flow.pick({ food, helping: defaultHelping(food) });
      router.replace(flow.href('/food/serving'));
    } else {
      if (picked)
        flow.pick({ ...picked, food, helping: carryHelping(picked.helping, picked.food, food) });
      leave();
    }
    showToast(`${name} is saved in your own foods`);
  });
  const edited = { kind: 'ownFood', noun: 'dish', saved, leave } as const;
  const deleteButton = useLeaveGuard(
    (form.dirty || text !== '' || card.changes.size > 0) && !form.busy,
    edited,
  );

  // The name and servings follow what the list states, until the player gives their own.
  const title = useController({ control: form.control, name: 'name' }).field;
  const servings = useController({ control: form.control, name: 'servings' }).field;
  function changeText(typed: string) {
    function follow(field: typeof title | typeof servings, statedIn: (list: string) => unknown) {
      const stated = statedIn(typed);
      if (stated && (!field.value || field.value === statedIn(text))) field.onChange(stated);
    }
    follow(title, titleStatedIn);
    follow(servings, (list) => editableNumber(servingsStatedIn(list)));
    setText(typed);
  }

  const made = typedYieldSchema.safeParse(useWatch({ control: form.control })).data;
  const isComplete = made && saysYield(made) && card.items.length > 0;
  const each = isComplete && figuresOfDish({ ...made, ingredients: card.items });
  const hedge = card.unsettled.length > 0 ? '≈ ' : '';

  return (
    <Screen
      title={saved ? 'Edit dish' : 'New dish'}
      backTo="/food/own"
      action={deleteButton}
      footer={
        <Inert when={line.isStale}>
          <SubmitButton
            form={form}
            label={dotted(
              'Save dish',
              each && `${hedge}${kcalText(each.kcal)} in ${each.servingLabel}`,
            )}
            aria-label="Save dish"
          />
        </Inert>
      }
    >
      {saved && <Notice message="Entries already in your diary keep their numbers." />}
      <FormField control={form.control} name="name" label="Name" autoFocus={!opening.name} />
      <Column gap="sm">
        <Row align="flex-start" wrap>
          <FormField
            control={form.control}
            name="servings"
            label="Servings"
            keyboardType="decimal-pad"
            grow
          />
          <FormField
            control={form.control}
            name="cookedGrams"
            label="Cooked weight"
            suffix="g"
            keyboardType="number-pad"
            grow
          />
        </Row>
        <Text variant="note" tone="muted">
          One is enough. With its weight, you can log the dish in grams.
        </Text>
      </Column>
      <TextField
        label={earlier.length > 0 ? 'More ingredients' : 'Ingredients'}
        placeholder="Type or paste a list"
        hint="Weights mean the raw or dry food."
        multiline
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!!line.text && <SearchStatus call={line.call} refusal={line.refusal} />}
      {card.rows.length > 0 && (
        <Inert when={line.isStale}>
          <MealCard
            title={formatCount(card.items.length, 'ingredient')}
            card={card}
            call={line.call}
            context={context}
            screen={flow.href('/food/dish', { id })}
          />
        </Inert>
      )}
    </Screen>
  );
}
