import { FIRST_FIX_TIMEOUT_MS, fixOf, type LocationWatch } from './whereabouts';

export const openLocationSettings = null;

// In a browser, expo-location's watch reports no errors and can lose track of its own id.
export function watchLocation({ report }: LocationWatch) {
  let hasFix = false;
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => {
      hasFix = true;
      report(fixOf(coords));
    },
    (error) => {
      if (error.code === error.PERMISSION_DENIED) report('denied');
      // The watch goes on through a gap in the signal.
      else if (!hasFix) report('unavailable');
    },
    { enableHighAccuracy: true, timeout: FIRST_FIX_TIMEOUT_MS },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
