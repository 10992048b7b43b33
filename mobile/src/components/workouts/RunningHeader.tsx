import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { stopwatchText } from '@/lib/workoutWords';

interface RunningHeaderProps {
  title: string;
  startedAt: number;
  onFinish: () => void;
}

/** Holds the clock, so that a tick draws the header alone. */
export function RunningHeader({ title, startedAt, onFinish }: RunningHeaderProps) {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  return (
    <ScreenHeader
      title={title}
      subtitle={stopwatchText(Math.max(0, Math.floor((now - startedAt) / 1000)))}
      backTo="/workouts"
      action={<Button look="text" compact label="Finish" onPress={onFinish} />}
    />
  );
}
