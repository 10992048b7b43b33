import { MEALS } from '@tracker/core/food/entries';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LogFoodButtons } from '@/components/food/LogFoodButtons';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { useDiaryView } from '@/store/diary';
import { column, space } from '@/theme/tokens';
import { DaySummary } from './DaySummary';
import { DaySwitcher } from './DaySwitcher';
import { MealSection } from './MealSection';

/** The header, the toast, the footer and the tab bar, with the system's bars. */
const CHROME_HEIGHT = 340;

export function FoodDiary() {
  const today = useToday();
  const date = useDiaryView((view) => view.date) ?? today;
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const arrival = useRef<View>(null);

  useFocusEffect(
    useCallback(() => {
      if (!content.current) return;
      arrival.current?.measureLayout(content.current, (_x, top, _width, rowHeight) => {
        const y = Math.max(0, top + rowHeight - (height - CHROME_HEIGHT));
        scroller.current?.scrollTo({ y, animated: false });
        useDiaryView.setState({ arrival: null });
      });
    }, [height]),
  );

  return (
    <Screen
      tab
      title="Diary"
      action={<DaySwitcher date={date} />}
      footer={<LogFoodButtons date={date} />}
      scroll={false}
    >
      <ScrollView ref={scroller}>
        <View ref={content} collapsable={false} style={styles.content}>
          <DaySummary date={date} />
          {MEALS.map((meal) => (
            <MealSection key={meal} date={date} meal={meal} arrivalRef={arrival} />
          ))}
          <View style={styles.library}>
            <CardList>
              <ListRow
                title="Meal templates"
                icon="albums-outline"
                onPress={() => router.navigate({ pathname: '/templates', params: { date } })}
              />
              <ListRow
                title="Your own foods"
                icon="create-outline"
                hue="good"
                onPress={() => router.navigate('/food/own')}
              />
            </CardList>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.sm, padding: space.lg, paddingTop: space.xs },
  library: { marginTop: space.lg },
});
