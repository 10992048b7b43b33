import type { MealItem } from '@tracker/core/food/entries';
import { kcalOf } from '@tracker/core/food/nutrients';
import { describeAmount } from '@tracker/core/food/portionLabels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brandToShow, kcalText } from '@/lib/foodWords';
import { space } from '@/theme/tokens';

interface FoodCardProps {
  /** The food in the amount that + would add. */
  item: MealItem;
  /** A badge on the + button. */
  mark?: ReactNode;
  onOpen: () => void;
  onAdd: () => void;
}

export function FoodCard({ item, mark, onOpen, onAdd }: FoodCardProps) {
  const brand = brandToShow(item) ?? (item.source === 'own' && 'Your food');
  return (
    <Card flush role="group" aria-label={item.name} style={styles.card}>
      <Touchable onPress={() => onOpen()} style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={2}>
          <Text variant="chip" tone="accent">
            {`${item.kcalEstimated ? '≈ ' : ''}${kcalText(kcalOf(item))}`}
          </Text>
          {` · ${describeAmount(item)}${brand ? ` · ${brand}` : ''}`}
        </Text>
      </Touchable>
      <View>
        <IconButton icon="add" look="wash" label={`Add ${item.name}`} onPress={onAdd} />
        {mark}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 10 },
  words: { flex: 1, minHeight: 62, justifyContent: 'center', gap: 2, padding: 10, paddingLeft: 16 },
});
