import { correctedItems } from '@tracker/core/food/corrections';
import type { DiaryMeal } from '@tracker/core/food/entries';
import { useState } from 'react';
import { CopyMeal } from '@/components/meal/CopyMeal';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useKnownFoods } from '@/hooks/useKnownFoods';
import { itemsSummary } from '@/lib/itemText';
import { MEAL_NAMES } from '@/lib/mealNames';
import type { SavedEntry } from '@/store/diary';
import { logTo } from '@/store/logFlow';

interface MealMenuProps {
  diaryMeal: DiaryMeal;
  entries: SavedEntry[];
  dayBefore: SavedEntry[];
  onCopy: () => void;
  onClose: () => void;
}

export function MealMenu({ diaryMeal, entries, dayBefore, onCopy, onClose }: MealMenuProps) {
  const [isCopying, setCopying] = useState(false);
  const [known] = useKnownFoods();
  const asCopied = (items: SavedEntry[]) => itemsSummary(correctedItems(items, known));
  const go = (pathname: '/food/scan' | '/templates' | '/templates/edit') => () => {
    onClose();
    logTo(diaryMeal).open(pathname);
  };

  if (isCopying) {
    return (
      <Sheet title={`Copy ${diaryMeal.meal}`} icon="copy-outline" onClose={onClose}>
        <CopyMeal from={diaryMeal} items={entries} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={MEAL_NAMES[diaryMeal.meal]} icon="restaurant-outline" onClose={onClose}>
      <CardList>
        <ListRow title="Scan a barcode" icon="barcode-outline" onPress={go('/food/scan')} />
        <ListRow title="Apply a template" icon="albums-outline" onPress={go('/templates')} />
        {dayBefore.length > 0 && (
          <ListRow
            title="Copy from the day before"
            detail={asCopied(dayBefore)}
            icon="copy-outline"
            onPress={() => {
              onClose();
              onCopy();
            }}
          />
        )}
        {entries.length > 0 && (
          <ListRow
            title="Copy to another meal"
            detail={asCopied(entries)}
            icon="arrow-redo-outline"
            onPress={() => setCopying(true)}
          />
        )}
        {entries.length > 0 && (
          <ListRow
            title="Save as a template"
            detail={asCopied(entries)}
            icon="bookmark-outline"
            onPress={go('/templates/edit')}
          />
        )}
      </CardList>
    </Sheet>
  );
}
