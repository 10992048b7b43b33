import type { MealItem } from '@tracker/core/food/entries';
import { kcalOf } from '@tracker/core/food/nutrients';
import type { Offer } from '@tracker/core/food/offers';
import { HelpingFields } from '@/components/food/HelpingFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useHelping } from '@/hooks/useHelping';
import { kcalText } from '@/lib/foodWords';

interface ItemAmountSheetProps {
  offer: Offer;
  onDone: (item: MealItem) => void;
  onClose: () => void;
}

export function ItemAmountSheet({ offer, onDone, onClose }: ItemAmountSheetProps) {
  const amount = useHelping(offer.food, offer.helping);
  const { item } = amount;
  const finish = () => item && onDone(item);
  return (
    <Sheet title={offer.food.name} onClose={onClose}>
      <HelpingFields food={offer.food} amount={amount} onSubmit={finish} />
      <Button
        label={item ? `Done · ${kcalText(kcalOf(item))}` : 'Done'}
        aria-label="Done"
        onPress={finish}
      />
    </Sheet>
  );
}
