import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { fromOwnFood } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { BLANK_LABEL } from '@tracker/core/food/packetLabel';
import { useLocalSearchParams } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useLogFlow } from '@/hooks/useLogFlow';
import { newId } from '@/lib/newId';
import { put } from '@/store/records';
import { LabelForm } from './LabelForm';
import { MealFields } from './MealFields';

export function ManualEntry() {
  const params = useLocalSearchParams<{ name?: string; barcode?: string; unknown?: string }>();
  const { name = '', barcode = '' } = params;
  const { flow, diaryMeal, list } = useLogFlow();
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
      destination={<>{!list && <MealFields value={diaryMeal} onChange={flow.chooseMeal} />}</>}
      onSave={async (food, eaten) => {
        const own = { ...food, id: newId() };
        const item = itemFor(fromOwnFood(own), eaten);
        await flow.log([item], { alongside: [put('ownFood', own)] });
        flow.finish();
      }}
    />
  );
}
