import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { TodayCalories } from '@/components/food/TodayCalories';
import { ActiveChallenges } from '@/components/game/ActiveChallenges';
import { DailyReward } from '@/components/game/DailyReward';
import { TodayHabits } from '@/components/habits/TodayHabits';
import { Brand } from '@/components/ui/Brand';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column, Row } from '@/components/ui/Stack';
import { WaterSummary } from '@/components/water/WaterSummary';
import { column, space } from '@/theme/tokens';
import { LevelHero } from './LevelHero';
import { QuickAdd } from './QuickAdd';
import { Tiles } from './Tiles';

export function HomeScreen() {
  return (
    <Screen
      tab
      title="Home"
      header={
        <Row spread style={styles.brand}>
          <Brand />
          <IconButton
            look="card"
            icon="options-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </Row>
      }
    >
      <LevelHero />
      <TodayCalories />
      <WaterSummary />
      <QuickAdd />
      <DailyReward />
      <Column gap="sm">
        <SectionHeading title="Today's habits" />
        <TodayHabits />
      </Column>
      <Column gap="sm">
        <SectionHeading title="Active challenges" />
        <ActiveChallenges />
      </Column>
      <SectionHeading overline="All in one place" title="More to track" />
      <Tiles />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
