import { act, fireEvent, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { sampleFood, measuresOf } from '@tracker/core/food/__tests__/sampleFoods';
import * as Camera from 'expo-camera';
import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';
import fc from 'fast-check';
import { AppState, Linking, Platform, StatusBar } from 'react-native';
import { useHelping } from '@/hooks/useHelping';
import { api } from '@/lib/api';
import { recordsOf } from '@/store/records';
import {
  newAccount,
  openApp,
  pathname,
  press,
  pressText,
  setOffline,
  type,
  waitForPath,
} from '../../../../jest/app';

const { fake } = Camera as any;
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
  await pressText('Egg');
  expect((await screen.findByLabelText('Quantity')).props.value).toBe('2');
  await type('Quantity', '1½');
  await press('Lunch', 'radio');
  await press('Save');

  await waitForPath('/diary');
  const lunch = await inside('Lunch');
  await lunch.findByText('+5 XP');
  expect(lunch.getByText(/^1½ .*eggs/)).toBeTruthy();
  expect(await player.records('foodEntry')).toMatchObject([{ meal: 'lunch', servings: 1.5 }]);
});

it('shows a save that the phone could not store, and keeps the amount for another try', async () => {
  const player = await openApp('/food/search');
  await type('Search foods', 'banana');
  await pressText('Banana');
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

it('asks whether very many servings are a weight, and takes either answer', async () => {
  await openApp('/diary');
  async function saveTwenty(answer: string) {
    act(() => router.push('/food/search?q=honey'));
    await pressText('Honey');
    await type('Quantity', '20');
    await press('Save');
    await press(answer);
  }
  await saveTwenty('No, servings');
  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(recordsOf('foodEntry').size).toBe(0);
  await press('Save');
  await waitForPath('/diary');
  await saveTwenty('Save 20 g');
  await waitForPath('/diary');
  const saved = [...recordsOf('foodEntry').values()].sort((a, b) => a.kcal - b.kcal);
  expect(saved).toMatchObject([{ servings: 1, servingAmount: 20 }, { servings: 20 }]);
});

it("adds the keys that labels need to Android's keypad", async () => {
  await openApp('/food/manual');
  const fat = await screen.findByLabelText('Fat');
  fireEvent(fat, 'focus');
  if (Platform.OS === 'ios') return expect(screen.queryByText('Trace')).toBeNull();
  await press('Trace');
  expect(fat).toHaveDisplayValue('trace');
  await type('Fat', '0,5');
  await press('Less than');
  fireEvent(fat, 'blur');
  expect(fat).toHaveDisplayValue('<0,5');
  expect(screen.queryByText('Trace')).toBeNull();
});

it('converts a settled amount, and gives a number just typed the unit chosen next', () => {
  const food = sampleFood('Nuggets', 296, { '1 nugget': 16 });
  const [nugget, g, oz] = measuresOf(food);
  const { result } = renderHook(() => useHelping(food, { quantity: 20, measure: nugget! }));
  const textIn = (measure: any) => (
    act(() => result.current.measureIn(measure)),
    result.current.text
  );

  expect(textIn(g)).toBe('320');
  act(() => result.current.type('20'));
  expect([textIn(oz), textIn(g)]).toEqual(['20', '567']);
  act(() => result.current.type('453.6/4'));
  expect(result.current.item?.servingAmount).toBe(113.4);
});

it('saves the same entry whatever order the label is filled in', async () => {
  const steps = {
    name: () => type('Name', 'Granola'),
    basis: () => press('Per 100 g', 'radio'),
    kJ: () => press('kJ', 'radio'),
    energy: () => type(/^(Calories|Energy)$/, '1580'),
    saltUnit: () => press('salt', 'radio'),
    salt: () => type(/^(Sodium|Salt)$/, '1,1'),
    amount: () => type('Amount eaten', '45'),
    size: () => type('Serving size', '30'),
    grams: async () => fireEvent.press((await inside('Amount eaten in')).getByLabelText('g')),
  };
  const names = Object.keys(steps) as (keyof typeof steps)[];
  await openApp('/diary');
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(names, { minLength: names.length }), async (order) => {
      act(() => router.push('/food/manual'));
      for (const name of order) await steps[name]();
      await press('Save');
      await waitForPath('/diary');
      for (const entry of recordsOf('foodEntry').values()) {
        expect(entry).toMatchObject({
          servings: 1,
          kcal: expect.closeTo(169.9, 1),
          sodium: expect.closeTo(198),
        });
      }
    }),
    { seed: 16, numRuns: 5, examples: [[names.slice(0, -1)]], endOnFailure: true },
  );
  expect([...recordsOf('foodEntry').values()]).toHaveLength(5);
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
  // iOS 27 ignores a screen's own status bar, so the scanner must do with the app's.
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');

  await show('ean13', '4006381333931', 29);
  await waitForPath('/food/manual');
  expect((await screen.findByLabelText('Barcode')).props.value).toBe('4006381333931');
  expect(lookUps()).toEqual(['/foods/barcode/04006381333931']);
});

it('never looks a shop label up, knows its item at another price, and asks who keeps it', async () => {
  await openApp('/food/scan');
  const lookUps = watchLookUps();
  await show('ean13', '2406024003177', 2);
  await screen.findByText('A shop label');
  await type('Name', 'Deli ham');
  await type('Calories', '60');
  await press('Save and scan next');
  await type('Barcode digits', '2406024012506');
  await press('Look up');
  await screen.findByRole('heading', { name: 'Deli ham' });
  expect(lookUps()).toEqual([]);

  const barcodes = () =>
    [...recordsOf('ownFood').values()].map((food) => `${food.name} ${food.barcode}`).sort();
  act(() => router.push('/food/manual?name=Cheddar&barcode=2406024012506'));
  await type('Calories', '110');
  await press('Save');
  await screen.findByText(/It scans as your food “Deli ham”/);
  expect(barcodes()).toEqual(['Deli ham 2406024003177']);
  await press('Move the barcode');
  await waitForPath('/diary');
  expect(barcodes()).toEqual(['Cheddar 2406024012506', 'Deli ham null']);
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
