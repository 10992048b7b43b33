import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchLocation } from '@/lib/location/watchLocation';
import type { Fix, LocationTrouble } from '@/lib/location/whereabouts';

/** Follows the player while the screen shows. Null until the first answer. */
export function useWhereabouts() {
  const [whereabouts, setWhereabouts] = useState<Fix | LocationTrouble | null>(null);
  const [attempt, setAttempt] = useState({ mayAsk: true });
  const focused = useIsFocused();
  const isInTrouble = typeof whereabouts === 'string';

  useEffect(() => {
    if (focused) return watchLocation({ ...attempt, report: setWhereabouts });
  }, [attempt, focused]);

  useEffect(() => {
    if (!isInTrouble) return;
    // Back from the settings. Android's prompts also end in this event, so asking here would loop.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') setAttempt({ mayAsk: false });
    });
    return () => returning.remove();
  }, [isInTrouble]);

  function retry() {
    setWhereabouts(null);
    setAttempt({ mayAsk: true });
  }

  return { whereabouts, retry };
}
