import { shiftDate, type LocalDate } from '@tracker/core/dates';
import { correctedItems } from '@tracker/core/food/corrections';
import type { Meal } from '@tracker/core/food/entries';
import { totalNutrients } from '@tracker/core/food/nutrients';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { NutrientStrip } from '@/components/food/NutrientStrip';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { itemNames } from '@/lib/itemText';
import { MEAL_NAMES } from '@/lib/mealNames';
import { kcalText } from '@/lib/nutrientText';
import { useCodesToLookUp } from '@/store/codesToLookUp';
import { useDiaryView, useMealEntries } from '@/store/diary';
import { logItems } from '@/store/foodLog';
import { logTo } from '@/store/logFlow';
import { space } from '@/theme/tokens';
import { CodeRow } from './CodeRow';
import { EntryRow } from './EntryRow';
import { MealMenu } from './MealMenu';

interface MealSectionProps {
  date: LocalDate;
  meal: Meal;
  /** Given the row of the entry that was just saved. */
  arrivalRef: Ref<View>;
}

export function MealSection({ date, meal, arrivalRef }: MealSectionProps) {
  const diaryMeal = { date, meal };
  const entries = useMealEntries(date, meal);
  const dayBefore = useMealEntries(shiftDate(date, -1), meal);
  const arrival = useDiaryView((view) => entries.find(({ id }) => id === view.arrival));
  const [isMenuOpen, setMenuOpen] = useState(false);
  const codes = useCodesToLookUp(diaryMeal);
  const totals = totalNutrients(entries);
  const copyDayBefore = () => logItems(correctedItems(dayBefore, readKnownFoods()), diaryMeal);

  return (
    <View role="region" aria-label={MEAL_NAMES[meal]}>
      <View style={styles.heading}>
        <Row gap="none" spread wrap grow>
          <Text role="heading" variant="title" style={styles.name}>
            {MEAL_NAMES[meal]}
          </Text>
          <Text variant="strong" tone={entries.length > 0 ? 'accent' : 'faint'}>
            {kcalText(totals.kcal)}
          </Text>
        </Row>
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={`More for ${meal}`}
          onPress={() => setMenuOpen(true)}
        />
      </View>
      <CardList>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} ref={entry === arrival ? arrivalRef : undefined} />
        ))}
        {codes.map((code) => (
          <CodeRow key={code.id} code={code} />
        ))}
        {entries.length > 0 && (
          <View key="totals" style={styles.totals}>
            <NutrientStrip figures={totals} />
          </View>
        )}
        {entries.length === 0 && dayBefore.length > 0 && (
          <ListRow
            key="copy"
            title="Copy from the day before"
            detail={itemNames(dayBefore)}
            icon="copy-outline"
            hue="second"
            onPress={copyDayBefore}
          />
        )}
        <Button
          key="add"
          label={`Add to ${meal}`}
          icon="add"
          look="text"
          compact
          style={styles.add}
          onPress={() => logTo(diaryMeal).open('/food/search')}
        />
      </CardList>
      {isMenuOpen && (
        <MealMenu
          diaryMeal={diaryMeal}
          entries={entries}
          dayBefore={dayBefore}
          onCopy={copyDayBefore}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  name: { paddingRight: space.sm },
  totals: { paddingHorizontal: space.lg, paddingVertical: 10 },
  add: { minHeight: 48, alignItems: 'flex-start' },
});
