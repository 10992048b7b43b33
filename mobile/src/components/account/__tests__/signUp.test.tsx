import { screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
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
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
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
  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});

// The provider and the server's two answers are stand-ins; the server tests its own verifier.
async function offerProviders() {
  const { token } = await newAccount();
  const [get, post] = [api.get, api.post];
  const sent = [];
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (path, ...rest) =>
      path === '/auth/options' ? { data: { providers: ['google', 'apple'] } } : get(path, ...rest),
    );
  jest.spyOn(api, 'post').mockImplementation(async (path, body, ...rest) => {
    if (path !== '/auth/social') return post(path, body, ...rest);
    const { nonce, ...proof } = body;
    sent.push({ ...proof, hash: createHash('sha256').update(nonce).digest('hex') });
    return { data: { token } };
  });
  await launchApp();
  return sent;
}

if (Platform.OS === 'ios') {
  test("Apple gets the nonce's hash, and the server the nonce and Apple's code", async () => {
    Apple.signInAsync.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });
    const sent = await offerProviders();
    expect(await screen.findAllByRole('button', { name: /Continue with/ })).toHaveLength(1);
    await press(/Apple/);

    await waitForPath('/');
    const [{ nonce: hash }] = Apple.signInAsync.mock.lastCall;
    expect(sent).toEqual([
      { provider: 'apple', idToken: 'id-token', authorizationCode: 'code', hash },
    ]);
  });

  test("Google's page gets the nonce's hash, and the server the nonce", async () => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
    const prompt = jest.spyOn(AuthRequest.prototype, 'promptAsync');
    prompt.mockResolvedValue({ type: 'success', params: { code: 'code' } });
    exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
    const sent = await offerProviders();
    await press(/Google/);

    await waitForPath('/');
    const hash = prompt.mock.contexts[0].extraParams.nonce;
    expect(sent).toEqual([{ provider: 'google', idToken: 'id-token', hash }]);
  });
} else {
  test("Credential Manager gets the nonce's hash, and its refusals are explained", async () => {
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
    const { configure, presentExplicitSignIn, signOut } = GoogleOneTapSignIn;
    signOut.mockResolvedValue();
    presentExplicitSignIn
      .mockRejectedValueOnce(new Error('com.example.SignInException: Interrupted.\n\tat a.b(C.kt)'))
      .mockResolvedValueOnce({ type: 'noSavedCredentialFound', data: null })
      .mockResolvedValueOnce({ type: 'success', data: { idToken: 'id-token' } });
    const sent = await offerProviders();
    expect(await screen.findAllByRole('button', { name: /Continue with/ })).toHaveLength(1);
    await press(/Google/);
    await screen.findByText('Google did not sign you in. Interrupted.');
    await press(/Google/);
    await screen.findByText(/no Google account/);
    await press(/Continue with Google/);

    await waitForPath('/');
    const [{ webClientId, nonce: hash }] = configure.mock.lastCall;
    expect(webClientId).toBe('web-client');
    expect(sent).toEqual([{ provider: 'google', idToken: 'id-token', hash }]);
    expect(signOut).toHaveBeenCalledTimes(1);
  });
}
