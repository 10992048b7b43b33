import type { MealRow } from '@tracker/core/food/mealRows';
import type { Offer } from '@tracker/core/food/offers';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, offerText, wordsNote } from '@/lib/offerText';
import { space } from '@/theme/tokens';
import { ANSWERS_TO_A_QUESTION, OfferChoices } from './OfferChoices';
import { Question } from './Question';
import { RowEditor, type RowSurroundings } from './RowEditor';

interface MealCardRowProps extends RowSurroundings {
  row: MealRow;
  /** Why words have no food, if they have none. */
  noFood: string;
}

export function MealCardRow({ row, noFood, ...surroundings }: MealCardRowProps) {
  const { card } = surroundings;
  const { offer, words } = row;
  const label = words || offer?.food.name;
  const isOpen = card.openKey === row.key;

  if (row.isRemoved) {
    return (
      <Row role="group" aria-label={label} gap="sm" style={styles.row}>
        <Text tone="faint" numberOfLines={1} style={styles.removed}>
          {label}
        </Text>
        <Button
          label="Put back"
          aria-label={`Put back ${label}`}
          look="text"
          compact
          onPress={() => card.change(row, { isRemoved: false })}
        />
      </Row>
    );
  }

  function toggle() {
    Keyboard.dismiss();
    card.setOpenKey(isOpen ? undefined : row.key);
  }

  return (
    <View role="group" aria-label={label}>
      <Row gap="none" style={styles.row}>
        <Touchable aria-expanded={isOpen} onPress={toggle} style={styles.summary}>
          {offer && (isOpen || !offer.question) ? (
            <ChosenFood offer={offer} words={words} />
          ) : (
            <Column gap="none" grow>
              <Text variant="row">{`“${label}”`}</Text>
              <Question text={offer?.question ?? noFood} />
            </Column>
          )}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
        </Touchable>
        <IconButton
          icon="close"
          tone="faint"
          label={`Remove ${label}`}
          onPress={() => card.change(row, { isRemoved: true })}
        />
      </Row>
      {(isOpen || !!offer?.question) && (
        <View style={styles.unfolded}>
          {isOpen ? (
            <RowEditor row={row} {...surroundings} />
          ) : (
            <OfferChoices
              offers={row.proposals.slice(0, ANSWERS_TO_A_QUESTION)}
              onChoose={(chosen) => card.choose(row, chosen)}
            />
          )}
        </View>
      )}
    </View>
  );
}

function ChosenFood({ offer, words }: { offer: Offer; words: string }) {
  const { kcal, detail } = offerText(offer);
  return (
    <>
      <Column gap="none" grow>
        <Text variant="row" numberOfLines={2}>
          {offer.food.name}
        </Text>
        <Text variant="note" tone="muted">
          {dotted(detail, wordsNote(offer))}
          {!!words && <Text variant="note" tone="faint">{` · “${words}”`}</Text>}
        </Text>
        {!!offer.question && <Question text={offer.question} />}
      </Column>
      <Text variant="chip" tone="accent">
        {kcal}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingLeft: space.lg, paddingRight: space.xs },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
  },
  removed: { flex: 1, textDecorationLine: 'line-through' },
  unfolded: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
