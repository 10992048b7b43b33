import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { FormScroll, useShownOn } from '../FormScroll';

const Part = ({ isOpen }) => <View ref={useShownOn(isOpen)} />;

test.each([
  ['below', 900, 200, [[{ y: 648 }]]],
  ['too tall', 900, 800, [[{ y: 900 }]]],
  ['above', 40, 200, [[{ y: 40 }]]],
  ['in view', 200, 200, []],
])('a part that opens %s is shown with the least scrolling', (_, top, height, scrolls) => {
  const measure = jest.mocked(View.prototype.measureLayout);
  measure.mockImplementation((_within, answer) => answer(0, top, 390, height));
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  render(<Part isOpen={false} />, { wrapper: FormScroll });
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 100 } } });
  screen.rerender(<Part isOpen />);
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
