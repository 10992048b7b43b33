import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { fromOwnFood } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { capitalised } from '@tracker/core/text';
import { useLocalSearchParams } from 'expo-router';
import { LabelForm } from '@/components/label/LabelForm';
import { Notice } from '@/components/ui/Notice';
import { useLogFlow } from '@/hooks/useLogFlow';
import { MealFields } from './MealFields';

export function ManualEntry() {
  const params = useLocalSearchParams<{ name?: string; barcode?: string; scanned?: string }>();
  const { name = '', barcode = '', scanned } = params;
  const { flow, diaryMeal, list } = useLogFlow();
  const isShopLabel = readBarcode(barcode).kind === 'shopLabel';

  return (
    <LabelForm
      title="Manual entry"
      start={{ typed: { name: capitalised(name), barcode } }}
      notice={
        (isShopLabel || scanned === 'unknown') && (
          <Notice
            title={isShopLabel ? 'A shop label' : 'A new product'}
            message={
              isShopLabel
                ? `${BARCODE_MESSAGES.shopLabel}. Type it in once, and it will scan at any price or weight.`
                : 'This code is not in the catalogue. If it matches the pack, type the food in once and the next scan will know it.'
            }
          />
        )
      }
      logging={{
        destination: !list && <MealFields value={diaryMeal} onChange={flow.chooseMeal} />,
        next: scanned && !list ? 'scan' : undefined,
      }}
      onSave={async ({ food, edits, eaten, wantsNext }) => {
        const item = itemFor(fromOwnFood(food), eaten);
        await flow.log([item], { alongside: edits });
        if (wantsNext) flow.logAnother('scan', item);
        else flow.finish();
      }}
    />
  );
}
