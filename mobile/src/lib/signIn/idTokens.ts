import type { SocialProvider } from '@tracker/core/account/signIn';
import * as Apple from 'expo-apple-authentication';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { askGoogle, googleClientId } from './google';

interface Proof {
  idToken?: string | null;
  /** The server trades Apple's for a token, which it revokes when the account is deleted. */
  authorizationCode?: string | null;
}

/** Whether this build, on this platform, can ask the provider. Expo Go would ask as itself. */
export const canUse = (provider: SocialProvider) =>
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
  (provider === 'apple' ? Platform.OS === 'ios' : Boolean(googleClientId()));

async function askApple(nonce: string): Promise<Proof> {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    const answer = await Apple.signInAsync({ nonce, requestedScopes });
    return { idToken: answer.identityToken, authorizationCode: answer.authorizationCode };
  } catch (error) {
    if (Reflect.get(Object(error), 'code') === 'ERR_REQUEST_CANCELED') return {};
    throw error;
  }
}

/** Gives an ID token that carries `nonce`, or none if the player backed out. */
export const askForIdToken = async (provider: SocialProvider, nonce: string): Promise<Proof> =>
  provider === 'apple' ? askApple(nonce) : { idToken: await askGoogle(nonce) };
