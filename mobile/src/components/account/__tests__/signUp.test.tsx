import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { closeApp, launchApp, newAccount, server } from '../../../../jest/app';
import { freshName } from '../../../../../e2e/support/account';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new player signs up, is told of a taken name, and stays signed in', async () => {
  const rival = await newAccount();
  const username = freshName();
  const email = `${username}@example.com`;
  await launchApp();

  await type('Email', email);
  await press('Send code');
  await type('6-digit code', await server.codeFor(email));
  await type('Calorie goal', '2,400');
  await press('Continue');
  await screen.findByLabelText('Goal weight (optional)');
  await press('Continue');
  await type('Username', rival.username);
  await press('Start tracking');
  expect(await screen.findByText(/taken/)).toBeOnTheScreen();
  await type('Username', username);
  await press('Start tracking');

  expect(await screen.findByText('Level 1')).toBeOnTheScreen();
  expect(SecureStore.fake.items.size).toBe(1);
  closeApp();
  await launchApp();
  expect(await screen.findByText('0 XP')).toBeOnTheScreen();
});
