import { screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { api } from '@/lib/api';
import {
  closeApp,
  launchApp,
  newAccount,
  press,
  server,
  type,
  waitForPath,
} from '../../../../jest/app';
import { freshName } from '../../../../../e2e/support/account';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => {
  const { Button } = require('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => (
      <Button title="Continue with Apple" onPress={onPress} />
    ),
    signInAsync: jest.fn(),
  };
});
afterEach(() => jest.restoreAllMocks());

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

test('a database from a newer version asks for an update', async () => {
  const database = await openDatabaseAsync('health-tracker.db');
  await database.execAsync('PRAGMA user_version = 999');
  await launchApp();
  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

// The provider and the server's two answers are stand-ins; the server tests its own verifier.
test("the platform's provider gets the nonce's hash, and the server gets the nonce", async () => {
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
  const provider = Platform.OS === 'ios' ? 'Apple' : 'Google';
  const { token } = await newAccount();
  const [get, post] = [api.get, api.post];
  let sent, given;
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (path, ...rest) =>
      path === '/auth/options' ? { data: { providers: ['google', 'apple'] } } : get(path, ...rest),
    );
  jest.spyOn(api, 'post').mockImplementation(async (path, body, ...rest) => {
    if (path !== '/auth/social') return post(path, body, ...rest);
    sent = body;
    return { data: { token } };
  });
  Apple.signInAsync.mockImplementation(async ({ nonce }) => {
    given = nonce;
    return { identityToken: 'id-token' };
  });
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function () {
    given = this.extraParams.nonce;
    return { type: 'success', params: { code: 'code' } };
  });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });

  await launchApp();
  expect(await screen.findAllByRole('button', { name: /Continue with/ })).toHaveLength(1);
  await press(new RegExp(provider, 'i'));

  await waitForPath('/');
  expect(sent).toMatchObject({ provider: provider.toLowerCase(), idToken: 'id-token' });
  expect(createHash('sha256').update(sent.nonce).digest('hex')).toBe(given);
});
