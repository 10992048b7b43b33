import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MealRows } from '@/hooks/useMealRows';
import { ANSWERS_TO_A_QUESTION, OfferChoices } from './OfferChoices';

/** Puts the open questions one by one, when the player saves without having answered them. */
export function RowQuestionSheet({ card, noFood }: { card: MealRows; noFood: string }) {
  const { asked: row, unsettled } = card;
  if (!row) return null;
  const next =
    unsettled.length > 1 ? `${unsettled.length - 1} more after this.` : 'Then all is saved.';
  return (
    <Sheet
      title={row.offer?.question ?? noFood}
      icon="help-circle-outline"
      hue="warn"
      onClose={card.stopAsking}
    >
      <Text tone="muted">{`For “${row.words || row.offer?.food.name}”. ${next}`}</Text>
      {row.offer && (
        <OfferChoices
          offers={row.proposals.slice(0, ANSWERS_TO_A_QUESTION)}
          onChoose={(offer) => card.choose(row, offer)}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          label={row.offer ? 'Change it' : 'Find it'}
          look="wash"
          compact
          grow
          onPress={() => {
            card.stopAsking();
            card.setOpenKey(row.key);
          }}
        />
        <Button
          label="Leave it out"
          look="outline"
          compact
          grow
          onPress={() => card.change(row, { isRemoved: true })}
        />
      </Row>
    </Sheet>
  );
}
