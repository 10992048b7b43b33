import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { FIRST_FIX_TIMEOUT_MS, fixOf, type LocationWatch } from './whereabouts';

export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Reports each move until the function that it returns is called. */
export function watchLocation({ mayAsk, report }: LocationWatch) {
  let stopped = false;
  let subscription: Location.LocationSubscription | undefined;
  let firstFix: ReturnType<typeof setTimeout> | undefined;
  const tell: typeof report = (whereabouts) => {
    clearTimeout(firstFix);
    if (!stopped) report(whereabouts);
  };
  const fail = () => tell('unavailable');

  async function start() {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted || stopped) return tell('denied');
    // With no signal, neither platform reports anything at all.
    firstFix = setTimeout(fail, FIRST_FIX_TIMEOUT_MS);
    subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: mayAsk },
      ({ coords }) => tell(fixOf(coords)),
      fail,
    );
    if (stopped) subscription.remove();
  }

  start().catch(fail);
  return () => {
    stopped = true;
    clearTimeout(firstFix);
    subscription?.remove();
  };
}
