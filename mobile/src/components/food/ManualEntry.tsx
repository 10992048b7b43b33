import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { fromOwnFood } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { BLANK_LABEL } from '@tracker/core/food/packetLabel';
import { useLocalSearchParams } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useMealSlot } from '@/hooks/useMealSlot';
import { newId } from '@/lib/newId';
import { showInDiary } from '@/store/diary';
import { logItems } from '@/store/foodLog';
import { put } from '@/store/records';
import { LabelForm } from './LabelForm';
import { SlotFields } from './SlotFields';

export function ManualEntry() {
  const params = useLocalSearchParams<{ name?: string; barcode?: string; unknown?: string }>();
  const { name = '', barcode = '' } = params;
  const [slot, changeSlot] = useMealSlot();
  const isShopLabel = readBarcode(barcode).kind === 'shopLabel';

  return (
    <LabelForm
      title="Manual entry"
      initial={{ ...BLANK_LABEL, name: name.charAt(0).toUpperCase() + name.slice(1), barcode }}
      notice={
        (isShopLabel || !!params.unknown) && (
          <Notice
            title={isShopLabel ? 'A shop label' : 'A new product'}
            message={
              isShopLabel
                ? `${BARCODE_MESSAGES.shopLabel}. Type in what it is.`
                : 'This code is not in the catalogue. If it matches the pack, type the food in once and the next scan will know it.'
            }
          />
        )
      }
      destination={<SlotFields slot={slot} onChange={changeSlot} />}
      onSave={async (food, eaten) => {
        const own = { ...food, id: newId() };
        const item = itemFor(fromOwnFood(own), eaten);
        const [entry] = await logItems([item], slot, [put('ownFood', own)]);
        showInDiary(entry);
      }}
    />
  );
}
