import { act, fireEvent, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';

const ROW_WIDTH = 358;
const ACTION_WIDTH = 84;

/** Drags a swipeable row sideways, to the left when `distance` is negative, and lets go. */
export async function swipe(row, distance) {
  const [pan] = within(row).UNSAFE_getAllByType(GestureDetector);
  // Jest lays nothing out. The row measures its left actions, itself and its right actions.
  const frame = pan.find(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  for (const pageX of [0, 0, ROW_WIDTH - ACTION_WIDTH]) measure.mockReturnValueOnce({ pageX });

  await act(async () =>
    fireGestureHandler(pan.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: distance },
      { state: State.END, translationX: distance, velocityX: 0 },
    ]),
  );
}
