import type { Offer } from '@tracker/core/food/offers';
import { dotted } from '@tracker/core/text';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { offerText, wordsNote } from '@/lib/offerText';
import { MIN_TARGET, space } from '@/theme/tokens';

/** The reader makes this many of its proposals unlike each other. */
export const ANSWERS_TO_A_QUESTION = 3;

interface OfferChoicesProps {
  offers: readonly Offer[];
  onChoose: (offer: Offer) => void;
}

export function OfferChoices({ offers, onChoose }: OfferChoicesProps) {
  const isCramped = useIsCramped();
  return (
    <Column gap="xs">
      {offers.map((offer, at) => {
        const { kcal, detail } = offerText(offer);
        return (
          <Card
            key={at}
            inset
            flush
            aria-label={`Choose ${offer.food.name}, ${detail}, ${kcal}`}
            onPress={() => onChoose(offer)}
            style={[styles.choice, !isCramped && styles.sideBySide]}
          >
            <Column gap="none" grow={!isCramped}>
              <Text variant="field" numberOfLines={isCramped ? undefined : 2}>
                {offer.food.name}
              </Text>
              <Text variant="note" tone="muted">
                {dotted(detail, wordsNote(offer))}
              </Text>
            </Column>
            <Text variant="chip" tone="accent">
              {kcal}
            </Text>
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: MIN_TARGET,
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
