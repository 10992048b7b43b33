import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useScreenReader } from '@/hooks/useScreenReader';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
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

/** A swipe to the left uncovers Delete. Keyboards and screen readers need no swipe. */
export function SwipeToDelete({ name, onDelete, rounded, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  // The end of a swipe, or the tap that closes the row, must not also open it.
  const [swiped, setSwiped] = useState(false);
  // Phones do not read out the covered button.
  if (useScreenReader()) {
    return (
      <Row gap="none" style={[styles.front, rounded && styles.rounded]}>
        <Column grow>{children}</Column>
        <IconButton icon="trash-outline" tone="bad" label={`Delete ${name}`} onPress={onDelete} />
      </Row>
    );
  }
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      overshootRight={false}
      containerStyle={rounded && styles.rounded}
      renderRightActions={(_progress, _offset, row) => (
        <Touchable
          aria-label={`Delete ${name}`}
          onFocus={() => row.openRight()}
          onPress={() => {
            row.close();
            return onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash-outline" tone="onSolid" />
          <Text variant="label" tone="onSolid">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <View style={styles.front}>
        <PressesIgnored value={swiped}>{children}</PressesIgnored>
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  rounded: { borderRadius: radius.card },
  front: { backgroundColor: palette.card },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.badFill,
  },
}));
