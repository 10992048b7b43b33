import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BarcodeCamera } from '@/components/scanner/BarcodeCamera';

/** Of a 12-megapixel iPhone camera. expo-camera raises it to the power of `zoom`. */
const LARGEST_ZOOM = 189;

test('the scanner keeps focusing, and on an iPhone is magnified about twice', () => {
  render(<BarcodeCamera />);
  const { zoom, autofocus } = screen.getByTestId('camera').props;
  expect(LARGEST_ZOOM ** zoom).toBeCloseTo(Platform.OS === 'ios' ? 2 : 1, 0);
  // "on" focuses once and then locks.
  expect(autofocus).not.toBe('on');
});
