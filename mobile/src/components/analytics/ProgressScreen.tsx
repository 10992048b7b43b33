import { datesUpTo } from '@tracker/core/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { PeriodSwitcher } from '@/components/charts/PeriodSwitcher';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { CHARTS } from './charts';

export function ProgressScreen() {
  const [days, setDays] = useState(7);
  const dates = datesUpTo(useToday(), days);
  return (
    <Screen
      tab
      title="Progress"
      scroll={false}
      action={
        <Button compact look="text" label="Weight log" onPress={() => router.push('/weight')} />
      }
      pinned={<PeriodSwitcher value={days} onChange={setDays} />}
    >
      {/* A list, so that the charts below the fold are drawn after the screen has opened. */}
      <ScreenList
        data={CHARTS}
        extraData={dates}
        initialNumToRender={2}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: Chart }) => <Chart dates={dates} />}
      />
    </Screen>
  );
}
