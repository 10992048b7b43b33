import { kcalOf } from '@tracker/core/food/nutrients';
import { formatNumber } from '@tracker/core/format';
import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import { itemDetail } from '@/lib/itemText';
import type { SavedEntry } from '@/store/diary';
import { openEntry } from '@/store/logFlow';
import { useXpByRef } from '@/store/records';
import { discardRefused, useSyncStatus } from '@/store/sync';
import { deleteWithUndo } from '@/store/undo';
import { space } from '@/theme/tokens';

interface EntryRowProps {
  entry: SavedEntry;
  ref?: Ref<View>;
}

// Memoised, so that a save renders its own row and not the rest of the meal.
export const EntryRow = memo(function EntryRow({ entry, ref }: EntryRowProps) {
  const lines = useIsCramped() ? undefined : 2;
  return (
    <View ref={ref} role="group" aria-label={entry.name} collapsable={false}>
      <SwipeToDelete
        name={entry.name}
        onDelete={() => deleteWithUndo('foodEntry', entry, entry.name)}
      >
        <Touchable onPress={() => openEntry(entry)} style={styles.row}>
          <View style={styles.words}>
            <Text variant="row" numberOfLines={lines}>
              {entry.name}
            </Text>
            <Text variant="note" tone="muted">
              {itemDetail(entry)}
            </Text>
          </View>
          <View style={styles.figures}>
            <Text variant="row">{formatNumber(kcalOf(entry))}</Text>
            <EntryMark entry={entry} isUnsent={entry.pending} />
          </View>
        </Touchable>
      </SwipeToDelete>
      {entry.refusal !== null && <Refusal entry={entry} />}
    </View>
  );
});

/** The XP that the server gave for the entry, or that the server does not have it yet. */
function EntryMark({ entry, isUnsent }: { entry: SavedEntry; isUnsent: boolean }) {
  const xp = useXpByRef(entry.createdAt).get(entry.id);
  const offline = useSyncStatus((status) => status.offline);
  const isWaiting = isUnsent && offline;
  if (!xp && !isWaiting) return null;
  return (
    <Text variant="label" tone={isWaiting ? 'muted' : 'good'}>
      {isWaiting ? 'Not synced yet' : `+${xp} XP`}
    </Text>
  );
}

function Refusal({ entry }: { entry: SavedEntry }) {
  const writeId = useSyncStatus(
    ({ refused }) => refused.find(({ write }) => write.record.id === entry.id)?.write.id,
  );
  return (
    <View style={styles.refusal}>
      <Notice
        kind="error"
        title={entry.refusal ?? undefined}
        message="The server did not take this. Tap the food to fix it."
        action={{
          label: 'Discard',
          onPress: () => writeId && discardRefused(writeId),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 3 },
  refusal: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
