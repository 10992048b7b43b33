import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { lookUpBarcode, type ScanOutcome } from '@/lib/barcodeLookUp';
import { BarcodeSession, type ScanStatus } from '@/lib/barcodeSession';
import { readKnownFoods } from './useKnownFoods';
import { useSteadyCallback } from './useSteadyCallback';

const SCANNING: ScanStatus = { kind: 'scanning' };

interface ScanHandlers {
  onOutcome: (outcome: ScanOutcome) => void;
  /** Called even if the scanner has been left while the look-up hung. */
  onFailure: (code: string) => void;
}

/** A fresh session each time the scanner comes to the front. */
export function useBarcodeSession(justSaved: string | null | undefined, handlers: ScanHandlers) {
  const [status, setStatus] = useState(SCANNING);
  const session = useRef<BarcodeSession>(null);
  const onOutcome = useSteadyCallback(handlers.onOutcome);
  const onStatus = useSteadyCallback((next: ScanStatus) => {
    if (next.kind === 'failed') handlers.onFailure(next.code);
    setStatus((was) => (was.kind === next.kind && next.kind !== 'failed' ? was : next));
  });

  useFocusEffect(
    useCallback(() => {
      const lookUp = (code: string) => lookUpBarcode(code, readKnownFoods());
      const started = new BarcodeSession({ lookUp, justSaved, onStatus, onOutcome });
      session.current = started;
      return () => {
        started.end();
        setStatus(SCANNING);
      };
    }, [justSaved, onStatus, onOutcome]),
  );

  return [status, session] as const;
}
