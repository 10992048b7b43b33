import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Camera from 'expo-camera';
import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking, Platform } from 'react-native';
import { api } from '@/lib/api';
import { newAccount, openApp, pathname, setOffline, waitForPath } from '../../../../jest/app';

const { fake } = Camera as any;
const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const inside = async (label: string) => within(await screen.findByLabelText(label));

async function show(type: string, data: string, frames = 1) {
  const camera = await screen.findByTestId('camera');
  for (let frame = 0; frame < frames; frame++) camera.props.onBarcodeScanned({ type, data });
}

function watchLookUps() {
  const get = jest.spyOn(api, 'get');
  return () => get.mock.calls.map(([url]) => url).filter((url) => url.includes('barcode'));
}

afterEach(() => jest.restoreAllMocks());

it('logs a searched food, from Home to the diary and its XP', async () => {
  const player = await openApp('/');
  await press('Search food');
  await type('Search foods', '2 eggs');
  fireEvent.press(await screen.findByText('Egg'));
  expect((await screen.findByLabelText('Quantity')).props.value).toBe('2');
  await type('Quantity', '1½');
  await press('Lunch', 'radio');
  await press('Save');

  await waitForPath('/diary');
  const lunch = await inside('Lunch');
  await lunch.findByText('+5 XP');
  expect(lunch.getByText(/^1.5 .*eggs/)).toBeTruthy();
  expect(await player.records('foodEntry')).toMatchObject([{ meal: 'lunch', servings: 1.5 }]);
});

it('shows a save that the phone could not store, and keeps the amount for another try', async () => {
  const player = await openApp('/food/search');
  await type('Search foods', 'banana');
  fireEvent.press(await screen.findByText('Banana'));
  await type('Quantity', '3');
  const database = await openDatabaseAsync('health-tracker.db');
  await database.execAsync('PRAGMA query_only = ON');
  await press('Save');
  await screen.findByText(/^Not saved/);
  expect(pathname()).toBe('/food/serving');

  await database.execAsync('PRAGMA query_only = OFF');
  await press('Save');
  await screen.findByText('+5 XP');
  expect(await player.records('foodEntry')).toMatchObject([{ name: 'Banana', servings: 3 }]);
});

// Printed code, and what each system's scanner calls it and delivers.
const FORMS = [
  { code: '5901234123457', ios: ['ean13', '5901234123457'], android: ['ean13', '5901234123457'] },
  { code: '96385074', ios: ['ean8', '96385074'], android: ['ean8', '96385074'] },
  { code: '036000291452', ios: ['ean13', '036000291452'], android: ['upc_a', '036000291452'] },
  { code: '078000003864', ios: ['upc_e', '07838604'], android: ['upc_e', '07838604'] },
];

it("finds an own food in this system's form of each code, offline", async () => {
  const account = await newAccount();
  await account.seed(
    'ownFood',
    FORMS.map(({ code }) => ({ name: `Food ${code}`, barcode: code, kcal: 90 })),
  );
  await openApp('/', account);
  await setOffline(true);
  for (const form of FORMS) {
    await press('Scan barcode');
    const [scannerType, data] = form[Platform.OS as 'ios' | 'android'];
    await show(scannerType!, data!, 30);
    await screen.findByText(`Food ${form.code}`);
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    // One step back is Home again, so thirty reads opened one picker.
    await press('Back');
    await waitForPath('/');
  }
  expect(router.canGoBack()).toBe(false);
});

it('looks an unknown code up once, and opens the form only after a second read', async () => {
  await openApp('/food/scan');
  const lookUps = watchLookUps();
  await show('ean13', '4311501062448', 5);
  await show('ean13', '4006381333931');
  await Promise.allSettled(jest.mocked(api.get).mock.results.map(({ value }) => value));
  await screen.findByText('Hold the barcode inside the frame');
  expect(pathname()).toBe('/food/scan');

  await show('ean13', '4006381333931', 29);
  await waitForPath('/food/manual');
  expect((await screen.findByLabelText('Barcode')).props.value).toBe('4006381333931');
  expect(lookUps()).toEqual(['/foods/barcode/04006381333931']);
});

it('never looks a shop label up', async () => {
  await openApp('/food/scan');
  const lookUps = watchLookUps();
  await show('ean13', '2406024003177', 2);
  await screen.findByText('A shop label');
  expect(lookUps()).toEqual([]);
});

it('links to Settings when the camera is denied, asks once, and scans once it is allowed', async () => {
  fake.permission.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp('/');
  await press('Scan barcode');
  await screen.findByText('Camera access is off');
  await press('Close');
  await press('Scan barcode');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(fake.permission.asked).toBe(1);

  fake.permission.status = 'granted';
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listen]) => listen);
  for (const state of ['background', 'active'] as const) listeners.forEach((tell) => tell(state));
  await press('Torch', 'switch');
  await waitFor(() => expect(screen.getByTestId('camera').props.enableTorch).toBe(true));
});
