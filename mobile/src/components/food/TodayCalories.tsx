import { totalNutrients } from '@tracker/core/food/nutrients';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useToday';
import { turnDiaryTo, useEntries } from '@/store/diary';
import { space } from '@/theme/tokens';
import { CalorieBudget } from './CalorieBudget';
import { LogFoodButtons } from './LogFoodButtons';

export function TodayCalories() {
  const today = useToday();
  const totals = totalNutrients(useEntries(today));

  function openDiary() {
    turnDiaryTo(today);
    router.navigate('/diary');
  }

  return (
    <Card role="region" aria-label="Today's calories" style={styles.card}>
      <Touchable role="link" onPress={openDiary}>
        <CalorieBudget totals={totals} />
      </Touchable>
      <LogFoodButtons />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.md } });
