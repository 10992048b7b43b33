import { fromOwnFood } from '@tracker/core/food/entries';
import { itemFor, usualHelping } from '@tracker/core/food/helpings';
import { typedLabelOf, withPortionsOf } from '@tracker/core/food/packetLabel';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { useLogFlow } from '@/hooks/useLogFlow';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { put, saveRecords, useRecords } from '@/store/records';
import { LabelForm } from './LabelForm';

/** Corrects the food in the picker: as the player's own copy, or in place if it is theirs. */
export function FixNumbers() {
  const { flow } = useLogFlow();
  const [picked] = useState(() => flow.store.getState().picked);
  const [ownId] = useState(() => picked && readKnownFoods().find(picked.food)?.food.sourceId);
  const own = useRecords('ownFood').get(ownId ?? '');
  if (!picked) return <Redirect href="/diary" />;
  const original = own ? fromOwnFood(own) : picked.food;

  return (
    <LabelForm
      title="Fix these numbers"
      initial={typedLabelOf(original, own?.labelStyle)}
      notice={
        !own && <Notice message="This makes your own copy, which search and scans will give you." />
      }
      onSave={async (label) => {
        const fixed = {
          ...withPortionsOf(original, label),
          id: own?.id ?? newId(),
          corrects: own ? own.corrects : original.sourceId,
        };
        await saveRecords([put('ownFood', fixed)]);
        const food = fromOwnFood(fixed);
        const helping = usualHelping(food, itemFor(picked.food, picked.helping));
        flow.pick({ ...picked, food, helping });
        goBack();
      }}
    />
  );
}
