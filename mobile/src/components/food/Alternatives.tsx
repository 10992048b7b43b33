import { itemFor, type FoodHelping } from '@tracker/core/food/helpings';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { itemDetail, itemsKcalText } from '@/lib/itemText';

interface AlternativesProps {
  choices: readonly FoodHelping[];
  onChoose: (choice: FoodHelping) => void;
}

/** The other things that the typed words may have meant. */
export function Alternatives({ choices, onChoose }: AlternativesProps) {
  return (
    <Column role="region" aria-label="Or did you mean" gap="sm">
      <Text aria-hidden variant="overline" tone="muted">
        Or did you mean
      </Text>
      <CardList>
        {choices.map((choice, index) => {
          const item = itemFor(choice.food, choice.helping);
          return (
            <ListRow
              key={index}
              title={item.name}
              detail={itemDetail(item)}
              value={itemsKcalText([item])}
              onPress={() => onChoose(choice)}
            />
          );
        })}
      </CardList>
    </Column>
  );
}
