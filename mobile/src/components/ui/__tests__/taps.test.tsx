import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { hideToast, useToast } from '@/store/toast';
import { Touchable } from '../Touchable';

let pressed;
let timestamp = 0;

const control = (name, props = {}) => (
  <Touchable key={name} aria-label={name} onPress={() => pressed.push(name)} {...props} />
);
const controls = (...all) => <View>{all}</View>;

function tap(name, { after = 5000, x = 100 } = {}) {
  timestamp += after;
  fireEvent.press(screen.getByLabelText(name), {
    nativeEvent: { pageX: x, pageY: 700, timestamp },
  });
}

jest.spyOn(performance, 'now').mockImplementation(() => timestamp);
beforeEach(() => void (pressed = []));
afterEach(hideToast);

test.each([100, 450])('a second tap after %i ms is dropped anywhere on a control', (after) => {
  render(control('Save'));
  tap('Save');
  tap('Save', { after, x: 300 });
  expect(pressed).toEqual(['Save']);
  tap('Save', { after: 650 - after });
  expect(pressed).toEqual(['Save', 'Save']);
});

test('a control that appears or moves under the finger takes no second tap', () => {
  render(controls(control('Finish'), control('Tab')));
  tap('Finish');
  screen.rerender(controls(control('Delete'), control('Tab')));
  tap('Delete', { after: 200, x: 135 });
  tap('Tab', { after: 200, x: 110 });
  expect(pressed).toEqual(['Finish']);
});

test('a control that a slow answer brings takes no impatient tap, but the next one', () => {
  render(controls(control('Look up')));
  tap('Look up');
  timestamp += 2000;
  screen.rerender(controls(control('Save')));
  tap('Save', { after: 100 });
  expect(pressed).toEqual(['Look up']);
  tap('Save', { after: 400 });
  expect(pressed).toEqual(['Look up', 'Save']);
});

test('quick taps count on a neighbour, on a stepper and from a keyboard', () => {
  render(controls(control('Mon'), control('Tue'), control('More', { repeatable: true })));
  tap('Mon');
  tap('Tue', { after: 100, x: 135 });
  tap('More', { after: 100, x: 300 });
  tap('More', { after: 100, x: 300 });
  fireEvent.press(screen.getByLabelText('Mon'), { nativeEvent: {} });
  fireEvent.press(screen.getByLabelText('Tue'), { nativeEvent: {} });
  expect(pressed).toEqual(['Mon', 'Tue', 'More', 'More', 'Mon', 'Tue']);
});

test('a stepper takes no second tap that was meant for another control', () => {
  render(controls(control('Banana'), control('More', { repeatable: true })));
  tap('Banana');
  tap('More', { after: 300 });
  expect(pressed).toEqual(['Banana']);
});

test('a slow action runs one at a time, shows its failure and can be tried again', async () => {
  let fail;
  const onPress = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  render(control('Save', { onPress }));
  tap('Save');
  tap('Save');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Save')).toBeBusy();

  await act(async () => fail(new Error('No room')));
  expect(useToast.getState().toast).toMatchObject({ kind: 'error' });
  expect(screen.getByLabelText('Save')).not.toBeBusy();
  tap('Save');
  expect(onPress).toHaveBeenCalledTimes(2);
});
