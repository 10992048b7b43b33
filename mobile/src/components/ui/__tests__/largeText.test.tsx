import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { SheetFrame } from '../SheetFrame';
import { Text } from '../Text';

jest.mock('expo-router', () => ({ useIsFocused: () => false, useFocusEffect() {} }));

const METRICS = {
  frame: { x: 0, y: 0, width: 320, height: 568 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

test('text that scrolls may double, and text that stays on screen leaves it room', async () => {
  const sheet = (
    <SheetFrame title="Sheet title" onClose={() => {}}>
      <Text>Sheet body</Text>
    </SheetFrame>
  );
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Screen title="Title" action={sheet} pinned={<Text>Pinned</Text>} footer={<Text>Foot</Text>}>
        <Text>Body</Text>
      </Screen>
    </SafeAreaProvider>,
  );
  await screen.findByText('Body');
  const growth = (text) => screen.getByText(text).props.maxFontSizeMultiplier;
  expect(['Body', 'Sheet body'].map(growth)).toEqual([2, 2]);
  expect(['Title', 'Pinned', 'Foot', 'Sheet title'].map(growth)).toEqual([1.3, 1.3, 1.3, 1.3]);
});

test.each([
  ['kim', 320, 2],
  ['twenty_characters_20', 390, 1.5],
  ['twenty_characters_20 reached level 2', 320, 1.1],
])('the title %j, on a screen %i wide, grows %d times at most', (name, width, growth) => {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale: 2 } });
  render(<ListRow title={name} />);
  expect(screen.getByText(name).props.maxFontSizeMultiplier).toBeCloseTo(growth, 1);
});
