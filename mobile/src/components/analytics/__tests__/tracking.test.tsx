import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DayChart } from '@/components/charts/DayChart';
import { openApp, press, pressText, type, waitForPath } from '../../../../jest/app';

const go = (path) => act(() => router.navigate(path));

it('saves water, a habit and a weight, and charts them', async () => {
  const player = await openApp('/water');
  await type('Custom amount', '3001');
  await press('Add the custom amount');
  await screen.findByText('Water must be between 1 and 3,000 ml');
  await type('Custom amount', '1,500');
  await press('Add the custom amount');
  await screen.findByText('500 ml to go');
  await waitFor(() => expect(screen.getByLabelText('Custom amount').props.value).toBe(''));

  go('/habits');
  await press('New habit');
  await type('Name', 'Stretch');
  await press('Save habit');
  await waitForPath('/habits');
  await press('Stretch done today', 'checkbox');
  await pressText('Streak: 1 day');
  await screen.findByLabelText('Last 30 days: 100%');
  await press('Archive habit');
  await screen.findByRole('button', { name: 'Restore habit' });

  go('/weight');
  await type('Weight', '72,5');
  await press('Save weight');
  await screen.findByLabelText('Trend chart. Latest 72.5 kg');

  go('/progress');
  await screen.findByLabelText(/^Water chart. Average 1,500 ml on 1 logged day/);
  await waitFor(async () => expect((await player.me()).totalXp).toBe(15));
  expect(await player.records('habit')).toMatchObject([{ name: 'Stretch', archived: true }]);
});

it('draws a share against the whole, however small it is', () => {
  const values = new Map([['2027-01-06', 25]]);
  const chart = { dates: ['2027-01-05', '2027-01-06'], values, unit: { name: '%', decimals: 0 } };
  render(<DayChart summary="Habits" look="bars" hue="second" {...chart} />);
  expect(screen.getByText('100')).toBeTruthy();
});
