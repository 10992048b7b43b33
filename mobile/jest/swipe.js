import { act, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Drags a swipeable row sideways, to the left when `distance` is negative, and lets go. */
export const swipe = (row, distance) =>
  act(async () =>
    fireGestureHandler(within(row).UNSAFE_getByType(GestureDetector).props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: distance },
      { state: State.END, translationX: distance, velocityX: 0 },
    ]),
  );
