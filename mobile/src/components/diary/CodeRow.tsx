import { useQuery } from '@tanstack/react-query';
import type { CodeToLookUp } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { lookUpBarcode, type ScanOutcome } from '@/lib/barcodeLookUp';
import { describeFailure } from '@/lib/failures';
import { itemDetail, itemsKcalText } from '@/lib/itemText';
import { logTo } from '@/store/logFlow';
import { useSyncStatus } from '@/store/sync';
import { deleteWithUndo } from '@/store/undo';

const RETRY_MS = 5000;

const NEXT_STEPS: Partial<Record<ScanOutcome['kind'], string>> = {
  found: 'Tap to choose the amount',
  several: 'Two products have this code. Tap to choose',
  unknown: 'Not in the catalogue. Tap to type it in',
};

/** What one tap may log: nothing whose amount or figures the player ought to see first. */
function sureItem(outcome: ScanOutcome | undefined) {
  if (outcome?.kind !== 'found') return undefined;
  const { food, helping } = outcome.offer;
  return helping.isPlaceholder || food.doubtful ? undefined : itemFor(food, helping);
}

/** A code that was scanned with no connection. It looks itself up once there is one. */
export function CodeRow({ code }: { code: CodeToLookUp }) {
  const { barcode, date, meal } = code;
  const offline = useSyncStatus((status) => status.offline);
  const lookUp = () => lookUpBarcode(barcode, readKnownFoods());
  const { data: outcome, error } = useQuery({
    queryKey: ['barcode', barcode, offline],
    queryFn: lookUp,
    // A weak signal or a Wi-Fi login page can fail a call without the app's ever going offline.
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });
  const name = outcome?.kind === 'found' ? outcome.offer.food.name : barcode;
  const item = sureItem(outcome);

  function progress() {
    if (item) return `${itemsKcalText([item])} · ${itemDetail(item)}`;
    if (outcome) return NEXT_STEPS[outcome.kind];
    return error ? describeFailure(error) : 'Looking it up…';
  }

  // Looked up afresh, since the player may have corrected the food or typed it in meanwhile.
  async function finish(mayLog: boolean) {
    const latest = await lookUp();
    const sure = mayLog && sureItem(latest);
    const flow = logTo({ date, meal });
    if (sure) await flow.log([sure], { answers: code });
    else router.navigate(flow.screenAfterScan(latest));
  }

  return (
    <ListRow
      title={outcome?.kind === 'found' ? name : `To look up: ${barcode}`}
      detail={`Not counted yet · ${progress()}`}
      onPress={() => finish(false)}
      trailing={
        <>
          <IconButton
            icon="close"
            tone="muted"
            label={`Remove ${name}`}
            onPress={() => deleteWithUndo('codeToLookUp', code, name)}
          />
          {item && (
            <IconButton icon="add" look="wash" label={`Add ${name}`} onPress={() => finish(true)} />
          )}
        </>
      }
    />
  );
}
