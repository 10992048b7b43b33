import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { BarcodeSession, type ScanOutcome, type ScanStatus } from '@/lib/barcodeSession';
import { readKnownFoods } from './useKnownFoods';
import { useSteadyCallback } from './useSteadyCallback';

const SCANNING: ScanStatus = { kind: 'scanning' };

/**
 * A fresh session each time the scanner comes to the front. It is held in a ref, because on the
 * web the camera keeps calling the first callback that it was given.
 */
export function useBarcodeSession(justSaved: string | undefined, end: (how: ScanOutcome) => void) {
  const [status, setStatus] = useState(SCANNING);
  const session = useRef<BarcodeSession>(null);
  const onOutcome = useSteadyCallback(end);

  useFocusEffect(
    useCallback(() => {
      const started = new BarcodeSession({
        knownFoods: readKnownFoods,
        justSaved,
        onStatus: (next) =>
          setStatus((was) => (was.kind === next.kind && next.kind !== 'failed' ? was : next)),
        onOutcome,
      });
      session.current = started;
      return () => {
        started.end();
        setStatus(SCANNING);
      };
    }, [justSaved, onOutcome]),
  );

  return [status, session] as const;
}
