import { itemFor } from '@tracker/core/food/helpings';
import { kcalOf } from '@tracker/core/food/nutrients';
import type { Offer } from '@tracker/core/food/offers';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { brandToShow } from '@/lib/itemText';
import { kcalText } from '@/lib/nutrientText';
import { space } from '@/theme/tokens';

interface FoodCardProps {
  offer: Offer;
  /** A badge on the + button. */
  mark?: ReactNode;
  onOpen: () => void;
  onAdd: () => void;
}

/** A food in the amount that + would add. With no amount to add, + opens it too. */
export function FoodCard({ offer, mark, onOpen, onAdd }: FoodCardProps) {
  const item = itemFor(offer.food, offer.helping);
  const brand = brandToShow(item) ?? (item.source === 'own' && 'Your food');
  const open = useSteadyCallback(onOpen);
  const add = useSteadyCallback(offer.needsAmount ? onOpen : onAdd);
  return (
    <View role="group" aria-label={item.name}>
      <CardFace
        name={item.name}
        kcal={`${item.kcalEstimated ? '≈ ' : ''}${kcalText(kcalOf(item))}`}
        detail={` · ${describeAmount(item)}${brand ? ` · ${brand}` : ''}`}
        onOpen={open}
        onAdd={add}
      />
      {mark}
    </View>
  );
}

interface CardFaceProps extends Pick<FoodCardProps, 'onOpen' | 'onAdd'> {
  name: string;
  kcal: string;
  detail: string;
}

// Every keystroke makes the offers afresh, but most of their cards read as they did.
const CardFace = memo(function CardFace({ name, kcal, detail, onOpen, onAdd }: CardFaceProps) {
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => onOpen()} style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={2}>
          <Text variant="chip" tone="accent">
            {kcal}
          </Text>
          {detail}
        </Text>
      </Touchable>
      <IconButton icon="add" look="wash" label={`Add ${name}`} onPress={onAdd} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 10 },
  words: { flex: 1, minHeight: 62, justifyContent: 'center', gap: 2, padding: 10, paddingLeft: 16 },
});
