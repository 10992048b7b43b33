import type { CheckIn } from '@tracker/core/game/progress';
import { CardList } from '@/components/ui/Card';
import { confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { DeleteButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { deleteCheckIn } from '@/hooks/useCheckIns';
import { useToday } from '@/hooks/useToday';
import { momentLabel } from '@/lib/dayLabel';
import { goBack } from '@/lib/navigation';
import { useNewestFirst } from '@/store/history';

async function askToDelete({ id, placeName }: CheckIn) {
  const isSure = await confirm({
    title: 'Delete this check-in?',
    message: `Its XP is taken back, and friends no longer see that you were at ${placeName}.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (isSure) await deleteCheckIn(id);
}

export function CheckInsScreen() {
  const today = useToday();
  const { rows, isComplete, loadMore } = useNewestFirst('checkIn', ({ at }) => at);
  return (
    <Screen title="Check-ins" backTo="/explore" scroll={false}>
      <ScreenList
        data={rows}
        onEndReached={loadMore}
        renderItem={({ item: checkIn }) => (
          <CardList>
            <ListRow
              icon="location"
              title={checkIn.placeName}
              detail={momentLabel(checkIn.at, today)}
              trailing={
                <DeleteButton
                  name={`the check-in at ${checkIn.placeName}`}
                  onPress={() => askToDelete(checkIn)}
                />
              }
            />
          </CardList>
        )}
        ListEmptyComponent={
          isComplete ? (
            <EmptyState
              icon="location"
              title="No check-ins yet"
              help="Check in at a gym, a park or a wellness spot."
              action={{ label: 'Find a place', onPress: () => goBack('/explore') }}
            />
          ) : (
            <Spinner />
          )
        }
      />
    </Screen>
  );
}
