import { screen } from '@testing-library/react-native';
import {
  closeApp,
  launchApp,
  openApp,
  press,
  pressText,
  type,
  waitForPath,
} from '../../../../jest/app';

it('makes a routine of an own exercise, runs it through a restart, and shows the record', async () => {
  const player = await openApp('/workouts');
  await press('New routine');
  await type('Name', 'Legs');
  await press('Add exercise');
  await type('Search exercises', 'Sled push');
  await pressText('Create “Sled push”');
  await press('Save exercise');
  await press('Fewer sets of Sled push');
  await press('Save routine');
  await waitForPath('/workouts');
  await press('Start Legs');
  await type('Weight', '60');
  await type('Reps', '5');
  await press('Log set');
  await screen.findByText('1 of 2 sets');

  closeApp();
  await launchApp('/workouts');
  await press('Resume workout');
  await type('Weight', '62,5');
  await press('Log set');
  await screen.findByText('2 of 2 sets');
  await press('Finish');
  await screen.findByText('Personal record: Sled push');
  await screen.findByText('+55 XP');
  expect(await player.records('workout')).toMatchObject([
    { sets: [{ weightKg: 60 }, { weightKg: 62.5 }] },
  ]);

  await press('Done');
  await press('My exercises');
  await pressText('Sled push');
  await screen.findByText('It cannot be deleted while a workout or routine uses it.');
});
