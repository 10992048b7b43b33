import { isSameItem } from '@tracker/core/food/barcode';
import type { OwnFood } from '@tracker/core/food/entries';
import type { FoodHelping } from '@tracker/core/food/helpings';
import { doubtAbout } from '@tracker/core/food/label/checks';
import { doubtAboutAmount } from '@tracker/core/food/remeasure';
import { confirm } from '@/components/ui/Confirm';
import { put, recordsOf } from '@/store/records';

/** Asks about figures that could be right but look wrong. */
export async function isMeant(entry: FoodHelping) {
  const message = [doubtAbout(entry.food), doubtAboutAmount(entry)].filter(Boolean).join('\n\n');
  return (
    !message ||
    confirm({
      title: 'Do these numbers look right?',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check them',
    })
  );
}

/** The edits that take the food's barcode from other own foods, or null if the player says no. */
export async function claimBarcode({ id, name, barcode }: OwnFood) {
  const holders = [...recordsOf('ownFood').values()].filter(
    (other) => other.id !== id && isSameItem(barcode, other.barcode),
  );
  const [holder] = holders;
  const isAgreed =
    !holder ||
    (await confirm({
      title: 'Another food has this barcode',
      message: `It scans as your food “${holder.name}”. Should it give “${name}” from now on?`,
      confirmLabel: 'Move the barcode',
      cancelLabel: 'Keep editing',
      icon: 'barcode-outline',
    }));
  return isAgreed ? holders.map((other) => put('ownFood', { ...other, barcode: null })) : null;
}
