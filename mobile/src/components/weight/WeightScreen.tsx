import { editableNumber } from '@tracker/core/format';
import { fromKg, weightText } from '@tracker/core/weight/weight';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { FormField, SubmitButton } from '@/components/ui/Form';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { useNewestFirst } from '@/store/history';
import type { Saved } from '@/store/records';
import { useMe } from '@/store/session';
import { deleteWithUndo } from '@/store/undo';
import { useWeightForm } from './useWeightForm';
import { WeighIn } from './WeighIn';

type Entry = Saved<'weightEntry'>;

const deleteEntry = (entry: Entry) => deleteWithUndo('weightEntry', entry, 'Weight');

export function WeightScreen() {
  const today = useToday();
  const unit = useMe().weightUnit;
  const [edited, setEdited] = useState<Entry | null>(null);
  const { rows, loadMore } = useNewestFirst('weightEntry', ({ date }) => date);
  return (
    <Screen title="Weight" scroll={false}>
      <ScreenList
        data={rows}
        onEndReached={loadMore}
        keyExtractor={({ date }) => date}
        initialNumToRender={1}
        windowSize={5}
        ListHeaderComponent={
          <Column gap="lg">
            <WeighIn />
            {rows.length > 0 && <SectionHeading title="Entries" />}
          </Column>
        }
        renderItem={({ item: entry }) => (
          <SwipeToDelete
            rounded
            name={`the weight for ${dayLabel(entry.date, today)}`}
            onDelete={() => deleteEntry(entry)}
          >
            <CardList>
              <ListRow
                title={dayLabel(entry.date, today)}
                detail={entry.refusal ?? undefined}
                value={weightText(entry.weightKg, unit)}
                onPress={() => setEdited(entry)}
              />
            </CardList>
          </SwipeToDelete>
        )}
      />
      {edited && <EditWeight entry={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

function EditWeight({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const typed = editableNumber(fromKg(entry.weightKg, useMe().weightUnit));
  const { form, field } = useWeightForm(entry.date, typed, onClose);
  return (
    <Sheet title={dayLabel(entry.date, useToday())} icon="scale" onClose={onClose}>
      <FormField {...field} />
      <SubmitButton form={form} label="Save changes" />
      <Button
        look="outline"
        label="Delete entry"
        onPress={() => deleteEntry(entry).then(onClose)}
      />
    </Sheet>
  );
}
