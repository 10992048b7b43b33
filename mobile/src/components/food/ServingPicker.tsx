import { kcalOf } from '@tracker/core/food/nutrients';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useHelping } from '@/hooks/useHelping';
import { useMealSlot } from '@/hooks/useMealSlot';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useToday } from '@/hooks/useToday';
import {
  brandToShow,
  kcalPerHundredText,
  kcalText,
  slotLabel,
  SOURCE_CREDITS,
} from '@/lib/foodWords';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { showInDiary, turnDiaryTo } from '@/store/diary';
import { logEntries } from '@/store/foodLog';
import { pickFood, usePickedFood, type PickedFood } from '@/store/pickedFood';
import { put, recordsOf, saveRecords } from '@/store/records';
import { showFailure, showToast } from '@/store/toast';
import { deleteWithUndo } from '@/store/undo';
import { HelpingFields } from './HelpingFields';
import { ServingPreview } from './ServingPreview';
import { SlotFields, type SlotProps } from './SlotFields';

export function ServingPicker() {
  const { picked, turn } = usePickedFood();
  const [slot, changeSlot] = useMealSlot();
  // A browser's reload forgets the food.
  if (!picked) return <Redirect href="/diary" />;
  return <Picker key={turn} picked={picked} slot={slot} onChange={changeSlot} />;
}

function Picker({ picked, slot, onChange }: SlotProps & { picked: PickedFood }) {
  const { food, entryId } = picked;
  const { from } = useLocalSearchParams<{ from?: 'search' | 'scan' }>();
  const amount = useHelping(food, picked.helping);
  const { item } = amount;
  const today = useToday();
  const once = useOneAtATime();
  const facts = [brandToShow(food), kcalPerHundredText(food)].filter(Boolean).join(' · ');

  // One id for this visit: however often Save is pressed, there is one entry.
  const [id] = useState(() => entryId ?? newId());

  function saveThen(leave: () => void) {
    // On a small phone the keyboard can hide the field's own message.
    if (!item) return showToast(`Not saved. ${amount.error}`, { kind: 'error' });
    const entry = { ...item, ...slot, id };
    turnDiaryTo(slot.date, id);
    once(() =>
      (entryId ? saveRecords([put('foodEntry', entry)]) : logEntries([entry])).then(leave),
    );
  }
  const save = () => saveThen(() => showInDiary());

  function logAnother() {
    if (from === 'search') {
      router.dismissTo({ pathname: '/food/search', params: { ...slot, after: id } });
    } else {
      router.replace({ pathname: '/food/scan', params: { ...slot, after: food.barcode ?? '' } });
    }
  }

  function deleteEntry() {
    const entry = entryId && recordsOf('foodEntry').get(entryId);
    if (entry) deleteWithUndo('foodEntry', entry, entry.name).catch(showFailure);
    goBack('/diary');
  }

  function fixNumbers() {
    if (item) pickFood({ ...picked, helping: amount.helping });
    router.navigate('/food/fix');
  }

  return (
    <Screen
      title={entryId ? 'Edit entry' : 'Choose a serving'}
      subtitle={slotLabel(slot, today)}
      action={
        entryId && (
          <IconButton icon="trash-outline" tone="bad" label="Delete entry" onPress={deleteEntry} />
        )
      }
      footer={
        <Row gap="sm" align="stretch">
          {from && (
            <Button
              label={from === 'scan' ? 'Save and scan next' : 'Save and add more'}
              look="outline"
              compact
              grow
              onPress={() => saveThen(logAnother)}
            />
          )}
          <Button
            label={item ? `Save · ${kcalText(kcalOf(item))}` : 'Save'}
            aria-label="Save"
            grow
            onPress={save}
          />
        </Row>
      }
    >
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="stat">
            {food.name}
          </Text>
          {!!facts && (
            <Text variant="field" tone="accent">
              {facts}
            </Text>
          )}
          {!!food.kcalEstimated && (
            <Text variant="note" tone="warn">
              Calories are estimated from the protein, carbs and fat.
            </Text>
          )}
        </Column>
      </Card>
      {picked.needsAmount && (
        <Notice message="This food cannot be measured the way you typed. Choose its amount here." />
      )}
      <HelpingFields food={food} amount={amount} onSubmit={save} />
      <ServingPreview item={item} date={slot.date} entryId={id} />
      <SlotFields slot={slot} onChange={onChange} />
      <Row gap="sm">
        <Text variant="note" tone="muted" style={{ flex: 1 }}>
          {food.source && SOURCE_CREDITS[food.source]}
        </Text>
        <Button label="Fix these numbers" look="text" compact onPress={fixNumbers} />
      </Row>
    </Screen>
  );
}
