import { formatQuantity } from '@tracker/core/format';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useToday } from '@/hooks/useToday';
import { localTimeOf } from '@/lib/localDate';
import { useRecordsOn, type Saved } from '@/store/records';
import { deleteWithUndo } from '@/store/undo';
import { logWater } from '@/store/water';

const amountOf = ({ amountMl }: Saved<'waterEntry'>) => formatQuantity(amountMl, 'ml');

const takeBack = (entry: Saved<'waterEntry'>) =>
  deleteWithUndo('waterEntry', entry, amountOf(entry));

export function WaterLog() {
  const newestFirst = [...useRecordsOn('waterEntry', useToday())].reverse();
  const [last] = newestFirst;
  return (
    <>
      <SectionHeading
        title="Today's log"
        action={
          last && (
            <Button
              compact
              look="text"
              icon="arrow-undo"
              label="Undo last"
              onPress={() => takeBack(last)}
            />
          )
        }
      />
      {last ? (
        <CardList>
          {newestFirst.map((entry) => (
            <SwipeToDelete key={entry.id} name={amountOf(entry)} onDelete={() => takeBack(entry)}>
              <ListRow
                icon="water"
                title={amountOf(entry)}
                detail={entry.refusal ?? localTimeOf(entry.createdAt)}
              />
            </SwipeToDelete>
          ))}
        </CardList>
      ) : (
        <EmptyState
          icon="water"
          title="No water yet today"
          help="A glass is about 250 ml."
          action={{ label: 'Add a glass', onPress: () => logWater(250) }}
        />
      )}
    </>
  );
}
