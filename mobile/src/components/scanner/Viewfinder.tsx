import { WAITS_MS } from '@tracker/core/waits';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SCROLLING } from '@/components/ui/scrolling';
import { Text, Unscrolled } from '@/components/ui/Text';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useLasting } from '@/hooks/useLasting';
import { goBack } from '@/lib/navigation';
import { darkPalette } from '@/theme/palettes';
import { column, radius, space } from '@/theme/tokens';
import { BarcodeCamera, type BarcodeCameraProps } from './BarcodeCamera';
import { CameraButton } from './CameraButton';
import { CameraTrouble } from './CameraTrouble';
import { OVER_CAMERA } from './overCamera';

const AimingHint = () =>
  useLasting(true, WAITS_MS.slowScan)
    ? 'Not reading? Move back until the bars are sharp'
    : 'Hold the barcode inside the frame';

interface ViewfinderProps extends Pick<BarcodeCameraProps, 'onReady' | 'onRead'> {
  /** Under the title: where the food will go. */
  subtitle: string;
  /** In place of the help with aiming. */
  hint?: string;
}

/** The camera with its frame and buttons, or the reason that there is none. */
export function Viewfinder({ subtitle, hint, ...camera }: ViewfinderProps) {
  const isInFront = useIsFocused();
  const access = useCameraAccess();
  const [hasFailed, setFailed] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  const state = hasFailed ? 'noCamera' : access.state;

  function retry() {
    setFailed(false);
    access.retry();
  }

  return (
    <View style={styles.viewfinder}>
      {state === 'ready' && isInFront && (
        <BarcodeCamera {...camera} isTorchOn={isTorchOn} onFailure={() => setFailed(true)} />
      )}
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Unscrolled>
            <Text role="heading" variant="heading" style={styles.ink}>
              Scan a barcode
            </Text>
            <Text variant="note" style={styles.ink}>
              {subtitle}
            </Text>
          </Unscrolled>
        </View>
        {state === 'ready' && (
          <CameraButton
            icon="flashlight-outline"
            label="Torch"
            isOn={isTorchOn}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        )}
        <CameraButton icon="close" label="Close" onPress={() => goBack()} />
      </View>
      {state === 'ready' || state === 'waiting' ? (
        // The number pad on iOS has no key that puts it away.
        <View style={styles.aim} onTouchStart={Keyboard.dismiss}>
          <View style={styles.frame} />
          <Text role="status" aria-live="polite" variant="field" center style={styles.hint}>
            {state === 'ready' ? (hint ?? <AimingHint />) : 'Starting the camera…'}
          </Text>
        </View>
      ) : (
        <ScrollView {...SCROLLING} contentContainerStyle={styles.trouble}>
          <CameraTrouble trouble={state} canAskAgain={access.canAskAgain} onRetry={retry} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: OVER_CAMERA.backdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    backgroundColor: OVER_CAMERA.scrim,
  },
  titles: { flex: 1 },
  ink: { color: OVER_CAMERA.ink },
  aim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  frame: {
    width: 264,
    height: 164,
    flexShrink: 1,
    borderWidth: 3,
    borderColor: darkPalette.solid,
    borderRadius: radius.card,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    color: OVER_CAMERA.ink,
    backgroundColor: OVER_CAMERA.scrim,
  },
  trouble: { ...column, flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
