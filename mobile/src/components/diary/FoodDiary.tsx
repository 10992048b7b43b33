import { MEALS } from '@tracker/core/food/entries';
import { router, useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LogFoodButtons } from '@/components/food/LogFoodButtons';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SCROLLING } from '@/components/ui/scrolling';
import { useToday } from '@/hooks/useToday';
import { useDiaryView } from '@/store/diary';
import { logTo } from '@/store/logFlow';
import { column, space } from '@/theme/tokens';
import { DaySummary } from './DaySummary';
import { DaySwitcher } from './DaySwitcher';
import { MealSection } from './MealSection';

/** The header, the toast, the footer and the tab bar, with the system's bars. */
const CHROME_HEIGHT = 340;

export function FoodDiary() {
  const today = useToday();
  const date = useDiaryView((view) => view.date) ?? today;
  const chosenDate = useDiaryView((view) => (view.isPassing ? null : view.date)) ?? undefined;
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const arrival = useRef<View>(null);

  const isInFront = useIsFocused();

  const scrollToArrival = useEffectEvent(() => {
    if (!content.current || !arrival.current) return;
    const foot =
      arrival.current.getBoundingClientRect().bottom - content.current.getBoundingClientRect().top;
    scroller.current?.scrollTo({
      y: Math.max(0, foot - (height - CHROME_HEIGHT)),
      animated: false,
    });
  });

  // Before the frame is drawn, so that the diary opens with the new row in view.
  useLayoutEffect(() => {
    if (!isInFront) return;
    scrollToArrival();
    return () => useDiaryView.setState({ arrival: null });
  }, [isInFront]);

  return (
    <Screen
      tab
      title="Diary"
      action={<DaySwitcher date={date} />}
      footer={<LogFoodButtons date={chosenDate} />}
      scroll={false}
    >
      <ScrollView {...SCROLLING} ref={scroller}>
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
                onPress={() => logTo({ date: chosenDate }).open('/templates')}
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
