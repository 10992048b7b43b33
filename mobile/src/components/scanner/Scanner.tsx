import { helpingOf } from '@tracker/core/food/helpings';
import { router, useIsFocused } from 'expo-router';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Unscrolled } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/Toast';
import { useBarcodeSession } from '@/hooks/useBarcodeSession';
import { useLogFlow } from '@/hooks/useLogFlow';
import type { ScanOutcome } from '@/lib/barcodeLookUp';
import { haptics } from '@/lib/haptics';
import { keepToLookUp, useCodesToLookUp } from '@/store/codesToLookUp';
import { showFailure } from '@/store/toast';
import { column, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { TypedCode } from './TypedCode';
import { Viewfinder } from './Viewfinder';

const HINTS = {
  scanning: undefined,
  lookingUp: 'Looking it up…',
  justSaved: 'That one is saved. Show the next product',
  failed: 'You can go on to the next product',
};

export function Scanner() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const { flow, diaryMeal, list, destinationLabel, justSaved } = useLogFlow();
  const kept = useCodesToLookUp(diaryMeal);

  // The next screen takes the scanner's place. Going back to a camera that still sees the
  // same code would only open that screen again.
  function moveOn(outcome: ScanOutcome) {
    haptics.tick();
    Keyboard.dismiss();
    router.replace(flow.screenAfterScan(outcome));
  }
  const [status, session] = useBarcodeSession(justSaved?.barcode, {
    onOutcome: moveOn,
    onFailure(code) {
      if (!list) keepToLookUp(code, diaryMeal).then(haptics.tick, showFailure);
    },
  });

  // The camera stays clear of the status bar, whose ink React Native cannot change on iOS 27.
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <AboveKeyboard style={styles.page}>
        <Viewfinder
          subtitle={destinationLabel}
          hint={HINTS[status.kind]}
          onReady={() => session.current?.cameraStarted()}
          onRead={(data, type) => session.current?.scanned(data, type)}
        />
        <Unscrolled>
          {isInFront && <ToastHost />}
          <View style={styles.panel}>
            {status.kind === 'failed' && (
              <>
                <Notice
                  kind="warning"
                  title={status.reason}
                  message={
                    kept.some(({ barcode }) => barcode === status.code)
                      ? `${status.code} is kept in ${diaryMeal.meal}, to look up later.`
                      : `${status.code} could not be looked up.`
                  }
                />
                <Row gap="sm">
                  <Button
                    label="Try again"
                    compact
                    grow
                    onPress={() => session.current?.typed(status.code)}
                  />
                  <Button
                    label="Manual entry"
                    look="outline"
                    compact
                    grow
                    onPress={() => moveOn({ kind: 'unchecked', code: status.code })}
                  />
                </Row>
              </>
            )}
            {justSaved && status.kind !== 'failed' && (
              <Button
                label="Add the same again"
                look="outline"
                compact
                onPress={() => {
                  const offer = { food: justSaved, helping: helpingOf(justSaved) };
                  moveOn({ kind: 'found', code: justSaved.barcode ?? '', offer });
                }}
              />
            )}
            <TypedCode onCode={(code) => session.current?.typed(code)} />
          </View>
        </Unscrolled>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  panel: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
