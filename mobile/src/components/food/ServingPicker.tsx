import type { MealItem } from '@tracker/core/food/entries';
import type { FoodHelping } from '@tracker/core/food/helpings';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useHelping } from '@/hooks/useHelping';
import { useLogFlow } from '@/hooks/useLogFlow';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { itemsKcalText } from '@/lib/itemText';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { turnDiaryTo } from '@/store/diary';
import type { PickedFood } from '@/store/logFlow';
import { put, recordsOf, saveRecords } from '@/store/records';
import { showFailure, showToast } from '@/store/toast';
import { deleteWithUndo } from '@/store/undo';
import { Alternatives } from './Alternatives';
import { FoodFacts } from './FoodFacts';
import { HelpingFields } from './HelpingFields';
import { MealFields } from './MealFields';
import { ServingPreview } from './ServingPreview';

const SOURCE_CREDITS: Partial<Record<string, string>> = {
  own: 'Your own food',
  starter: 'Built-in everyday foods',
  'usda-survey': 'USDA FoodData Central, survey foods',
  'usda-sr-legacy': 'USDA FoodData Central, standard reference',
  'usda-branded': "USDA FoodData Central, from the maker's label",
  openfoodfacts:
    'Contains information from Open Food Facts, made available under the Open Database License',
};

export function ServingPicker() {
  const { picked, picks } = useStore(useLogFlow().flow.store);
  // A browser's reload forgets the food.
  return picked ? <Picker key={picks} picked={picked} /> : <Redirect href="/diary" />;
}

function Picker({ picked }: { picked: PickedFood }) {
  const { food, entryId, from, question, alternatives = [] } = picked;
  const { flow, diaryMeal, list, destinationLabel } = useLogFlow();
  const amount = useHelping(food, picked.helping);
  const { item } = amount;
  const once = useOneAtATime();
  const saveLabel = list ? 'Done' : 'Save';

  // One id for this visit: however often Save is pressed, there is one entry.
  const [id] = useState(() => entryId ?? newId());

  function store(chosen: MealItem) {
    if (!entryId) return flow.log([chosen], { ids: [id] });
    turnDiaryTo(diaryMeal.date, id);
    return saveRecords([put('foodEntry', { ...chosen, ...diaryMeal, id })]);
  }

  function saveThen(leave: (saved: MealItem) => void) {
    // On a small phone the keyboard can hide the field's own message.
    if (!item) return showToast(`Not saved. ${amount.error}`, { kind: 'error' });
    once(() => store(item).then(() => leave(item)));
  }
  const save = () => saveThen(flow.finish);

  function deleteEntry() {
    const entry = entryId && recordsOf('foodEntry').get(entryId);
    if (entry) deleteWithUndo('foodEntry', entry, entry.name).catch(showFailure);
    goBack('/diary');
  }

  function fixNumbers() {
    if (item) flow.pick({ ...picked, helping: amount.helping });
    flow.open('/food/fix');
  }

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
      action={
        entryId && (
          <IconButton icon="trash-outline" tone="bad" label="Delete entry" onPress={deleteEntry} />
        )
      }
      footer={
        <Row gap="sm" align="stretch">
          {from && !list && (
            <Button
              label={from === 'scan' ? 'Save and scan next' : 'Save and add more'}
              look="outline"
              compact
              grow
              onPress={() => saveThen((saved) => flow.logAnother(from, saved))}
            />
          )}
          <Button
            label={item ? `${saveLabel} · ${itemsKcalText([item])}` : saveLabel}
            aria-label={saveLabel}
            grow
            onPress={save}
          />
        </Row>
      }
    >
      {!!question && <Notice message={question} />}
      <FoodFacts food={food} />
      <HelpingFields food={food} amount={amount} onSubmit={save} />
      {alternatives.length > 0 && <Alternatives choices={alternatives} onChoose={swapFor} />}
      <ServingPreview item={item} date={list ? undefined : diaryMeal.date} entryId={id} />
      {!list && <MealFields value={diaryMeal} onChange={flow.chooseMeal} />}
      <Row gap="sm">
        <Text variant="note" tone="muted" style={{ flex: 1 }}>
          {food.source && SOURCE_CREDITS[food.source]}
        </Text>
        <Button label="Fix these numbers" look="text" compact onPress={fixNumbers} />
      </Row>
    </Screen>
  );
}
