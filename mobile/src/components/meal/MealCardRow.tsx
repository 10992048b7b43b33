import type { MealRow } from '@tracker/core/food/mealRows';
import { dotted } from '@tracker/core/text';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useShownOn } from '@/components/ui/FormScroll';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import { offerText, wordsNote } from '@/lib/offerText';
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
  const whole = useShownOn(isOpen);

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
    <View ref={whole} collapsable={false} role="group" aria-label={label}>
      <Row gap="none" style={styles.row}>
        <Touchable aria-expanded={isOpen} onPress={toggle} style={styles.summary}>
          <RowSummary row={row} noFood={noFood} isOpen={isOpen} />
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

function RowSummary({ row, noFood, isOpen }: { row: MealRow; noFood: string; isOpen: boolean }) {
  const { offer, words } = row;
  // A guess is the first of the answers below its question, and is not shown twice.
  const shown = offer && (isOpen || !offer.question || !words) ? offer : undefined;
  const { kcal, detail } = shown ? offerText(shown) : {};
  const question = offer ? offer.question : noFood;
  const isCramped = useIsCramped();
  const calories = !!kcal && (
    <Text variant="chip" tone="accent">
      {kcal}
    </Text>
  );
  return (
    <>
      <Row gap="xs">
        <Text variant="row" numberOfLines={isCramped ? undefined : 2} style={styles.name}>
          {shown?.food.name ?? `“${words}”`}
        </Text>
        {!isCramped && calories}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
      </Row>
      {isCramped && calories}
      {shown && (
        <Text variant="note" tone="muted">
          {dotted(detail, wordsNote(shown))}
          {!!words && <Text variant="note" tone="faint">{` · “${words}”`}</Text>}
        </Text>
      )}
      {!!question && <Question text={question} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingLeft: space.lg, paddingRight: space.xs },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: space.sm },
  name: { flex: 1 },
  removed: { flex: 1, textDecorationLine: 'line-through' },
  unfolded: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
