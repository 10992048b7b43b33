import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useBarcodeSession } from '@/hooks/useBarcodeSession';
import { useLogFlow } from '@/hooks/useLogFlow';
import type { ScanOutcome } from '@/lib/barcodeSession';
import { haptics } from '@/lib/haptics';
import { ToastHost } from '@/components/ui/Toast';
import { column, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { TypedCode } from './TypedCode';
import { Viewfinder } from './Viewfinder';

const HINTS = {
  scanning: 'Hold the barcode inside the frame',
  lookingUp: 'Looking it up…',
  justSaved: 'That one is saved. Show the next product',
  failed: 'Products you have logged before still scan',
};

export function Scanner() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const { flow, destinationLabel, justSaved } = useLogFlow();

  // The next screen takes the scanner's place. Going back to a camera that still sees the
  // same code would only open that screen again.
  function moveOn(outcome: ScanOutcome) {
    haptics.tick();
    Keyboard.dismiss();
    if (outcome.kind === 'found') {
      flow.pick({ ...outcome.offer, from: 'scan' });
      router.replace(flow.href('/food/serving'));
    } else if (outcome.kind === 'several') {
      router.replace(flow.href('/food/search', { q: outcome.code }));
    } else {
      router.replace(flow.href('/food/manual', { barcode: outcome.code, unknown: 'yes' }));
    }
  }
  const [status, session] = useBarcodeSession(justSaved?.barcode ?? undefined, moveOn);

  return (
    <View role="main" style={[styles.page, { paddingBottom: bottom }]}>
      {isInFront && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Viewfinder
          subtitle={destinationLabel}
          hint={HINTS[status.kind]}
          onRead={(data, type) => session.current?.scanned(data, type)}
        />
        {isInFront && <ToastHost />}
        <View style={styles.panel}>
          {status.kind === 'failed' && (
            <>
              <Notice
                kind="warning"
                title={status.reason}
                message={`${status.code} could not be looked up.`}
              />
              <Row gap="sm">
                <Button label="Try again" compact grow onPress={() => session.current?.retry()} />
                <Button
                  label="Manual entry"
                  look="outline"
                  compact
                  grow
                  onPress={() =>
                    router.replace(flow.href('/food/manual', { barcode: status.code }))
                  }
                />
              </Row>
            </>
          )}
          {status.kind === 'justSaved' && (
            <Button
              label="Add the same again"
              look="outline"
              compact
              onPress={() => session.current?.releaseSaved()}
            />
          )}
          <TypedCode onCode={(reading, text) => session.current?.typed(reading, text)} />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  panel: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
