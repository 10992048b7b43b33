import type { MealSlot } from '@tracker/core/food/entries';
import { router } from 'expo-router';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { itemsSummary, MEAL_NAMES } from '@/lib/foodWords';
import type { SavedEntry } from '@/store/diary';

interface MealMenuProps {
  slot: MealSlot;
  entries: SavedEntry[];
  dayBefore: SavedEntry[];
  onCopy: () => void;
  onClose: () => void;
}

export function MealMenu({ slot, entries, dayBefore, onCopy, onClose }: MealMenuProps) {
  const go = (pathname: '/food/scan' | '/templates' | '/templates/edit') => () => {
    onClose();
    router.navigate({ pathname, params: slot });
  };
  return (
    <Sheet title={MEAL_NAMES[slot.meal]} icon="restaurant-outline" onClose={onClose}>
      <CardList>
        <ListRow title="Scan a barcode" icon="barcode-outline" onPress={go('/food/scan')} />
        <ListRow title="Apply a template" icon="albums-outline" onPress={go('/templates')} />
        {dayBefore.length > 0 && (
          <ListRow
            title="Copy from the day before"
            detail={itemsSummary(dayBefore)}
            icon="copy-outline"
            onPress={() => {
              onClose();
              onCopy();
            }}
          />
        )}
        {entries.length > 0 && (
          <ListRow
            title="Save as a template"
            detail={itemsSummary(entries)}
            icon="bookmark-outline"
            onPress={go('/templates/edit')}
          />
        )}
      </CardList>
    </Sheet>
  );
}
