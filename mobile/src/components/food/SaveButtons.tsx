import type { MealItem } from '@tracker/core/food/entries';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { itemsKcalText } from '@/lib/itemText';
import type { WayIn } from '@/store/logFlow';

const NEXT_LABELS: Record<WayIn, string> = {
  scan: 'Save and scan next',
  search: 'Save and add more',
};

interface SaveButtonsProps {
  label?: string;
  /** What saving would log, if that is known yet. */
  item?: MealItem;
  /** Offers to go on to the next food this way. */
  next?: WayIn;
  onSave: () => unknown;
  onSaveAndNext: () => unknown;
}

export function SaveButtons({
  label = 'Save',
  item,
  next,
  onSave,
  onSaveAndNext,
}: SaveButtonsProps) {
  return (
    <Row gap="sm" align="stretch">
      {next && (
        <Button label={NEXT_LABELS[next]} look="outline" compact grow onPress={onSaveAndNext} />
      )}
      <Button
        label={item ? `${label} · ${itemsKcalText([item])}` : label}
        aria-label={label}
        grow
        onPress={onSave}
      />
    </Row>
  );
}
