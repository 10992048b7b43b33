import { fromOwnFood } from '@tracker/core/food/entries';
import { withNamedPortions } from '@tracker/core/food/namedPortions';
import { carryHelping } from '@tracker/core/food/remeasure';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { LabelForm } from '@/components/label/LabelForm';
import { Notice } from '@/components/ui/Notice';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { useLogFlow } from '@/hooks/useLogFlow';
import { goBack } from '@/lib/navigation';
import { recordsOf, saveRecords } from '@/store/records';

/** Corrects the food in the picker: as the player's own copy, or in place if it is theirs. */
export function FixNumbers() {
  const { flow } = useLogFlow();
  const [picked] = useState(() => flow.store.getState().picked);
  const [own] = useState(
    () =>
      picked && recordsOf('ownFood').get(readKnownFoods().find(picked.food)?.food.sourceId ?? ''),
  );
  if (!picked) return <Redirect href="/diary" />;

  return (
    <LabelForm
      title="Fix these numbers"
      start={own ? { own } : { copyOf: picked.food }}
      notice={
        !own && <Notice message="This makes your own copy, which search and scans will give you." />
      }
      onSave={async ({ food: fixed, edits }) => {
        await saveRecords(edits);
        const food = withNamedPortions(fromOwnFood(fixed), recordsOf('namedPortion').values());
        flow.pick({ ...picked, food, helping: carryHelping(picked.helping, picked.food, food) });
        goBack();
      }}
    />
  );
}
