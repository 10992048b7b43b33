import type { Loggable, MealItem } from '@tracker/core/food/entries';
import { itemFor, unitsOf, type FoodHelping } from '@tracker/core/food/helpings';
import { withNamedPortions } from '@tracker/core/food/namedPortions';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { carryHelping, doubtAboutAmount } from '@tracker/core/food/remeasure';
import { creditLine } from '@tracker/core/food/sources';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { DeleteButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSingleTap } from '@/components/ui/useSingleTap';
import { useHelping } from '@/hooks/useHelping';
import { useLogFlow } from '@/hooks/useLogFlow';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { turnDiaryTo } from '@/store/diary';
import type { PickedFood } from '@/store/logFlow';
import { put, recordsOf, saveRecords, useRecordList } from '@/store/records';
import { showToast } from '@/store/toast';
import { deleteWithUndo } from '@/store/undo';
import { Alternatives } from './Alternatives';
import { FoodFacts } from './FoodFacts';
import { HelpingFields } from './HelpingFields';
import { MealFields } from './MealFields';
import { PortionNamer } from './PortionNamer';
import { RawOrCooked } from './RawOrCooked';
import { SaveButtons } from './SaveButtons';
import { ServingPreview } from './ServingPreview';

export function ServingPicker() {
  const { picked, picks } = useStore(useLogFlow().flow.store);
  // A browser's reload forgets the food.
  return picked ? <Picker key={picks} picked={picked} /> : <Redirect href="/diary" />;
}

function Picker({ picked }: { picked: PickedFood }) {
  const { entryId, from, question, counterpart, alternatives = [] } = picked;
  const food = withNamedPortions(picked.food, useRecordList('namedPortion'));
  const { flow, diaryMeal, list, destinationLabel } = useLogFlow();
  const amount = useHelping(food, picked.helping);
  const { item } = amount;
  const helping = item ? amount.helping : picked.helping;

  // One id for this visit: however often Save is pressed, there is one entry.
  const [id] = useState(() => entryId ?? newId());

  function store(chosen: MealItem) {
    if (!entryId) return flow.log([chosen], { ids: [id] });
    turnDiaryTo(diaryMeal.date, id);
    return saveRecords([put('foodEntry', { ...chosen, ...diaryMeal, id })]);
  }

  /** A weight read off the scales is easily typed while a portion is still chosen. */
  async function asMeant(typed: MealItem) {
    const [unit] = unitsOf(food);
    const doubt = amount.isJustTyped && doubtAboutAmount({ food, helping });
    if (!unit || !doubt) return typed;
    const weighed = { ...helping, measure: unit };
    const isWeight = await confirm({
      title: 'Servings, or a weight?',
      message: doubt,
      confirmLabel: `Save ${describeAmount(itemFor(food, weighed))}`,
      cancelLabel: 'No, servings',
    });
    amount.settle(isWeight ? weighed : helping);
    return isWeight ? itemFor(food, weighed) : undefined;
  }

  async function saveThen(leave: (saved: MealItem) => void) {
    // On a small phone the keyboard can hide the field's own message.
    if (!item) return showToast(`Not saved. ${amount.error}`, { kind: 'error' });
    const meant = await asMeant(item);
    if (meant) await store(meant).then(() => leave(meant));
  }
  const save = useSingleTap(() => saveThen(flow.finish)).tap;

  async function deleteEntry() {
    const entry = entryId && recordsOf('foodEntry').get(entryId);
    if (entry) await deleteWithUndo('foodEntry', entry, entry.name);
    goBack('/diary');
  }

  const dish = useRecordList('ownFood').find((own) => own.id === food.sourceId && own.recipe);

  function fixNumbers() {
    if (item) flow.pick({ ...picked, helping });
    if (dish) flow.open('/food/dish', { id: dish.id });
    else flow.open('/food/fix');
  }

  const switchTo = (other: Loggable) =>
    flow.pick({
      ...picked,
      food: other,
      helping: carryHelping(helping, food, other),
      counterpart: food,
    });

  const swapFor = (choice: FoodHelping) =>
    flow.pick({
      ...picked,
      food: choice.food,
      helping: choice.helping,
      alternatives: alternatives.map((other) => (other === choice ? picked : other)),
    });

  return (
    <Screen
      title={entryId ? 'Edit entry' : 'Choose a serving'}
      subtitle={destinationLabel}
      action={entryId && <DeleteButton name="entry" onPress={deleteEntry} />}
      footer={
        <SaveButtons
          label={list ? 'Done' : 'Save'}
          item={item}
          next={list ? undefined : from}
          onSave={save}
          onSaveAndNext={() => saveThen((saved) => from && flow.logAnother(from, saved))}
        />
      }
    >
      {!!question && <Notice message={question} />}
      <FoodFacts food={food}>
        {!!food.counterpartId && (
          <RawOrCooked
            food={food}
            counterpartId={food.counterpartId}
            counterpart={counterpart}
            onSwitch={switchTo}
          />
        )}
      </FoodFacts>
      <HelpingFields food={food} amount={amount} onSubmit={save}>
        <PortionNamer food={food} helping={amount.helping} onNamed={amount.settle} />
      </HelpingFields>
      {alternatives.length > 0 && <Alternatives choices={alternatives} onChoose={swapFor} />}
      <ServingPreview item={item} date={list ? undefined : diaryMeal.date} entryId={id} />
      {!list && <MealFields value={diaryMeal} onChange={flow.chooseMeal} />}
      <Row gap="sm" wrap>
        <Text variant="note" tone="muted" style={{ flexGrow: 1, flexBasis: '45%' }}>
          {food.source === 'own' ? 'Your own food' : creditLine(food)}
        </Text>
        <Button
          label={dish ? 'Edit this dish' : 'Fix these numbers'}
          look="text"
          compact
          onPress={fixNumbers}
        />
      </Row>
    </Screen>
  );
}
