import { secondsRun, type RunningWorkout } from '@tracker/core/workouts/running';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { stopwatchText } from '@/lib/workoutWords';

interface RunningHeaderProps {
  title: string;
  workout: RunningWorkout;
  onFinish: () => Promise<void>;
}

/** Holds the clock, so that a tick draws the header alone. */
export function RunningHeader({ title, workout, onFinish }: RunningHeaderProps) {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  return (
    <ScreenHeader
      title={title}
      subtitle={stopwatchText(secondsRun(workout, now))}
      backTo="/workouts"
      action={<Button look="text" compact label="Finish" onPress={onFinish} />}
    />
  );
}
