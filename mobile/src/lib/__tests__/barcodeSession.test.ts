import { BarcodeSession } from '../barcodeSession';

test('the product just saved is passed over after a slow start, and read once it was put down', () => {
  jest.useFakeTimers();
  const code = '5901234123457';
  const lookUp = jest.fn(() => new Promise(() => {}));
  const session = new BarcodeSession({ lookUp, justSaved: code, onStatus() {}, onOutcome() {} });
  jest.advanceTimersByTime(4000);
  session.cameraStarted();
  session.scanned(code, 'ean13');
  expect(lookUp).not.toHaveBeenCalled();

  jest.advanceTimersByTime(4000);
  session.scanned(code, 'ean13');
  expect(lookUp).toHaveBeenCalledTimes(1);
});
