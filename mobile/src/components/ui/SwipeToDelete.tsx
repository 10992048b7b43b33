import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useScreenReader } from '@/hooks/useScreenReader';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { DeleteButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { PressesIgnored, Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** What is deleted: the button is spoken as "Delete <name>". */
  name: string;
  onDelete: () => unknown;
  /** For a row that is a card of its own. */
  rounded?: boolean;
  children: ReactNode;
}

const ACTION_WIDTH = 84;
/** Less than this sideways is a tap or a scroll. */
const LEAST_DRAG = 10;
/** A flick counts as far as it would carry in this time. */
const FLICK_SECONDS = 0.05;
const SLIDE_MS = 150;

/** A swipe to the left uncovers Delete. Keyboards and screen readers need no swipe. */
export function SwipeToDelete({ name, onDelete, rounded, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [restsAt, setRestsAt] = useState(0);
  const [wasDragged, setDragged] = useState(false);
  // The end of a swipe, or the tap that closes the row, must not also press it.
  const [isAside, setAside] = useState(false);
  // Phones do not read out the covered button.
  if (useScreenReader()) {
    return (
      <Row gap="none" style={[styles.front, rounded && styles.rounded]}>
        <Column grow>{children}</Column>
        <DeleteButton name={name} onPress={onDelete} />
      </Row>
    );
  }

  function setOpen(isOpen: boolean) {
    const toValue = isOpen ? -ACTION_WIDTH : 0;
    setRestsAt(toValue);
    setAside(true);
    Animated.timing(translateX, { toValue, duration: SLIDE_MS, useNativeDriver: false }).start(
      ({ finished }) => finished && setAside(isOpen),
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    // On a closed row, a drag to the right is left to iOS's swipe back.
    .activeOffsetX(restsAt === 0 ? -LEAST_DRAG : [-LEAST_DRAG, LEAST_DRAG])
    .onStart(() => {
      setAside(true);
      setDragged(true);
    })
    .onUpdate(({ translationX }) =>
      translateX.setValue(Math.max(-ACTION_WIDTH, Math.min(restsAt + translationX, 0))),
    )
    .onEnd(({ translationX, velocityX }) =>
      setOpen(restsAt + translationX + velocityX * FLICK_SECONDS < -ACTION_WIDTH / 2),
    );
  // Or its red would show along the edges of a row at rest.
  const opacity = translateX.interpolate({
    inputRange: [-1, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={[styles.frame, rounded && styles.rounded]}>
        <Animated.View style={[styles.behind, { opacity }]}>
          <Touchable
            aria-label={`Delete ${name}`}
            onFocus={() => setOpen(true)}
            onBlur={() => setOpen(false)}
            onPress={() => {
              setOpen(false);
              return onDelete();
            }}
            style={styles.action}
          >
            <Icon name="trash-outline" tone="onSolid" />
            <Text variant="label" tone="onSolid">
              Delete
            </Text>
          </Touchable>
        </Animated.View>
        <Animated.View
          onStartShouldSetResponder={() => isAside}
          onResponderGrant={() => setDragged(false)}
          onResponderRelease={() => wasDragged || setOpen(false)}
          style={[styles.front, isAside && styles.aside, { transform: [{ translateX }] }]}
        >
          <PressesIgnored value={isAside}>{children}</PressesIgnored>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden' },
  rounded: { borderRadius: radius.card },
  front: { backgroundColor: palette.card },
  aside: { pointerEvents: 'box-only' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, width: ACTION_WIDTH },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.badFill,
  },
}));
