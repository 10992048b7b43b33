import { render, screen } from '@testing-library/react-native';
import { PlaceMap } from '@/components/explore/PlaceMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: true } } }));

const here = { lat: 0, lon: 0 };
const mapOf = (...names) => (
  <PlaceMap
    here={here}
    places={names.map((name) => ({ ...here, name, providerId: name, category: 'park' }))}
  />
);
const markers = () => screen.getAllByTestId('marker');

test('no marker is moved or added among others, which Android would overwrite', () => {
  render(mapOf('Abbey', 'Common'));
  const first = markers();
  const earlierPositions = () => markers().map((marker) => first.indexOf(marker));

  screen.rerender(mapOf('Common', 'Abbey'));
  expect(earlierPositions()).toEqual([0, 1]);
  screen.rerender(mapOf('Common', 'Baths', 'Abbey'));
  expect(earlierPositions()).toEqual([-1, -1, -1]);
});
