import { totalNutrients } from '@tracker/core/food/nutrients';
import { formatNumber } from '@tracker/core/format';
import { StyleSheet, View } from 'react-native';
import { NutrientStrip } from '@/components/food/NutrientStrip';
import { SlowSearch } from '@/components/search/SearchStatus';
import { CardList } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SearchCall } from '@/hooks/useSearchCall';
import { MIN_TARGET, space } from '@/theme/tokens';
import { MealCardRow } from './MealCardRow';
import type { RowSurroundings } from './RowEditor';
import { RowQuestionSheet } from './RowQuestionSheet';

const MACROS = ['protein', 'carbs', 'fat'] as const;

interface MealCardProps extends RowSurroundings {
  title: string;
  /** "Breakfast · Yesterday". */
  destination?: string;
  /** The catalogue's reading of the line. */
  call: SearchCall;
}

function whyNoFood({ isAnswered, isAwaited }: SearchCall) {
  if (isAwaited) return 'Searching…';
  return isAnswered ? 'No match' : 'Not among your foods';
}

/** A row for each food of a meal or a dish, and their total. */
export function MealCard({ title, destination, call, ...surroundings }: MealCardProps) {
  const { card } = surroundings;
  const totals = totalNutrients(card.items);
  const noFood = whyNoFood(call);
  return (
    <View role="region" aria-label="Meal card">
      <CardList>
        <Row key="title" gap="none" spread wrap style={styles.title}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          {call.isSlow ? (
            <SlowSearch call={call} />
          ) : (
            <Text variant="field" tone="muted">
              {destination && `to ${destination}`}
            </Text>
          )}
        </Row>
        {card.rows.map((row) => (
          <MealCardRow key={row.key} row={row} noFood={noFood} {...surroundings} />
        ))}
        <Column key="total" gap="xs" style={styles.total}>
          <Row spread wrap align="baseline">
            <Text variant="strong">Total</Text>
            <Text variant="figure" tone="accent">
              {card.unsettled.length > 0 && '≈ '}
              {formatNumber(totals.kcal)}
              <Text variant="field" tone="muted">
                {' kcal'}
              </Text>
            </Text>
          </Row>
          <NutrientStrip figures={totals} only={MACROS} roomy />
        </Column>
      </CardList>
      <RowQuestionSheet card={card} noFood={noFood} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TARGET, alignContent: 'center', paddingHorizontal: space.lg },
  total: { padding: space.lg, paddingTop: space.sm },
});
